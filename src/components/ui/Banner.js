import styled from 'styled-components/native';
import {useIsNarrow} from '../../hooks/ui/useIsNarrow';
import {AppText} from './AppText';
import {FeatherIcon} from './FeatherIcon';
import {Stack} from './Stack';
import {TextAction} from './TextAction';

const DEFAULT_ICONS = {
  warning: 'alert-triangle',
  danger: 'alert-circle',
  success: 'check-circle',
};

// The negative margins offset the touch target's own padding.
const STACKED_ACTION_STYLE = {
  alignSelf: 'flex-start',
  marginLeft: -4,
  marginBottom: -10,
};

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({theme}) => theme.spacing.sm}px;
  padding: ${({theme}) => theme.spacing.md}px 14px;
  border: 1px solid ${({theme, $tone}) => `${theme.tones[$tone].dot}55`};
  border-radius: ${({theme}) => theme.radii.lg}px;
  background-color: ${({theme, $tone}) => theme.tones[$tone].tint};
`;

/** `action` is `{label, onPress}`. On a narrow screen it goes below the text. */
export function Banner({
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone] ?? 'info',
  title,
  message,
  action,
}) {
  const isNarrow = useIsNarrow();
  return (
    <Container role={tone === 'danger' ? 'alert' : 'status'} $tone={tone}>
      <Stack isRow flex={1} gap="md" align="flex-start">
        <FeatherIcon name={icon} color={tone} />
        <Stack flex={1}>
          {title ? (
            <AppText variant="strong" color={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="detail" color={tone}>
              {message}
            </AppText>
          ) : null}
          {action && isNarrow && (
            <TextAction {...action} style={STACKED_ACTION_STYLE} />
          )}
        </Stack>
      </Stack>
      {action && !isNarrow && <TextAction {...action} />}
    </Container>
  );
}
