import styled from 'styled-components/native';
import {AppText} from './AppText';
import {PressTarget} from './PressTarget';

const Container = styled(PressTarget)`
  align-items: center;
  justify-content: center;
  min-width: ${({theme}) => theme.sizes.touchTarget}px;
  padding: 0 ${({theme}) => theme.spacing.xs}px;
  border-radius: ${({theme}) => theme.radii.md}px;
  opacity: ${({disabled}) => (disabled ? 0.45 : 1)};
`;

/** A button that looks like a link. */
export function TextAction({
  label,
  variant = 'strong',
  color = 'accent',
  isDisabled,
  onPress,
  style,
}) {
  return (
    <Container disabled={isDisabled} onPress={() => onPress()} style={style}>
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Container>
  );
}
