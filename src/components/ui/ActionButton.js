import styled, {useTheme} from 'styled-components/native';
import {AppText} from './AppText';
import {FeatherIcon} from './FeatherIcon';
import {PressTarget} from './PressTarget';
import {Spinner} from './Spinner';

const OUTLINED = {
  fill: 'surface',
  pressedFill: 'pressed',
  border: 'controlBorder',
};

const VARIANTS = {
  primary: {fill: 'button', pressedFill: 'buttonPressed', text: 'onButton'},
  destructive: {
    fill: 'dangerButton',
    pressedFill: 'dangerButtonPressed',
    text: 'onButton',
  },
  secondary: {...OUTLINED, text: 'accent'},
  danger: {...OUTLINED, text: 'danger'},
};

const Container = styled(PressTarget)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({theme}) => theme.spacing.sm}px;
  min-height: ${({theme}) => theme.sizes.control}px;
  padding: ${({theme}) => `${theme.spacing.xs}px ${theme.spacing.md}px`};
  border: 1px solid
    ${({theme, $colors}) => theme.colors[$colors.border ?? $colors.fill]};
  border-radius: ${({theme}) => theme.radii.md}px;
  background-color: ${({theme, $colors}) => theme.colors[$colors.fill]};
  opacity: ${({$isDimmed}) => ($isDimmed ? 0.45 : 1)};
`;

/** `isStretched` shares a row's width equally with the other buttons in it. */
export function ActionButton({
  label,
  icon,
  variant = 'primary',
  isBusy,
  isDisabled,
  isStretched,
  onPress,
}) {
  const colors = VARIANTS[variant];
  return (
    <Container
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      pressedColor={useTheme().colors[colors.pressedFill]}
      style={isStretched && {flex: 1}}
      $colors={colors}
      $isDimmed={isDisabled}>
      {isBusy ? (
        <Spinner color={colors.text} />
      ) : (
        icon && <FeatherIcon name={icon} color={colors.text} />
      )}
      <AppText variant="button" color={colors.text} align="center">
        {label}
      </AppText>
    </Container>
  );
}
