import {formatFullDate} from '@tallyday/domain/format';
import {useCompanyClock} from '../../hooks/useCompanyClock';
import {AppText} from '../AppText';
import {Stack} from '../Stack';

export function CurrentTime() {
  const {now, zone, today} = useCompanyClock();
  return (
    <Stack accessible align="center" padding="md">
      <AppText variant="clock">{zone.getTime(now)}</AppText>
      <AppText color="secondary">{formatFullDate(today)}</AppText>
    </Stack>
  );
}
