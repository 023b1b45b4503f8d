import styled from 'styled-components/native';
import {FeatherIcon} from './FeatherIcon';
import {PressTarget} from './PressTarget';
import {Spinner} from './Spinner';

const Container = styled(PressTarget)`
  align-items: center;
  justify-content: center;
  width: ${({theme}) => theme.sizes.touchTarget}px;
  border-radius: ${({theme}) => theme.sizes.touchTarget / 2}px;
  opacity: ${({$isDimmed}) => ($isDimmed ? 0.3 : 1)};
`;

/** A button that shows only an `icon`; `label` is for screen readers. */
export function IconAction({
  icon,
  label,
  size = 22,
  color = 'text',
  isBusy,
  isDisabled,
  onPress,
  style,
  children,
}) {
  return (
    <Container
      aria-label={label}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={style}
      $isDimmed={isDisabled}>
      {isBusy ? (
        <Spinner />
      ) : (
        icon && <FeatherIcon name={icon} size={size} color={color} />
      )}
      {children}
    </Container>
  );
}
