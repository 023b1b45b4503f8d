import {AppText} from '../ui/AppText';
import {Stack} from '../ui/Stack';

/** The main `amount` of a screen, as a row of a `ListSection`. `children` go below it. */
export function AmountHeadline({label, amount, caption, children}) {
  return (
    <Stack accessible align="center" gap="xs" padding="lg">
      <AppText variant="detail" align="center">
        {label}
      </AppText>
      <AppText variant="headline" align="center">
        {amount}
      </AppText>
      {caption ? (
        <AppText variant="detail" align="center">
          {caption}
        </AppText>
      ) : null}
      {children}
    </Stack>
  );
}
