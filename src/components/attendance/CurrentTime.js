import {formatFullDate} from '@tallyday/domain/common/format';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {AppText} from '../ui/AppText';
import {Stack} from '../ui/Stack';

export function CurrentTime() {
  const {now, zone, today} = useCompanyClock();
  return (
    <Stack accessible align="center" padding="md">
      <AppText variant="clock">{zone.getTime(now)}</AppText>
      <AppText color="secondary">{formatFullDate(today)}</AppText>
    </Stack>
  );
}
