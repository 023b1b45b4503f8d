import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {Stack} from '../ui/Stack';
import {StatusLabel} from '../ui/StatusLabel';

/** The card at the top of a person's screen. `status` is `{label, tone}`. */
export function PersonHeading({name, subtitle, status}) {
  return (
    <Card>
      <Stack isRow gap="lg" padding="lg">
        <InitialsAvatar name={name} size={56} />
        <Stack flex={1} gap="xs">
          <AppText variant="title">{name}</AppText>
          {subtitle ? <AppText variant="detail">{subtitle}</AppText> : null}
          {status && <StatusLabel label={status.label} tone={status.tone} />}
        </Stack>
      </Stack>
    </Card>
  );
}
