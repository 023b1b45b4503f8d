import {formatFullDate, getFirstName} from '@tallyday/domain/format';
import {useCompanyClock} from '../../hooks/useCompanyClock';
import {useProfile} from '../../hooks/useProfile';
import {AppText} from '../AppText';
import {Stack} from '../Stack';

function getDayPeriod(time) {
  if (time < '12:00') {
    return 'morning';
  }
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function Greeting() {
  const {employee} = useProfile();
  const {now, zone, today} = useCompanyClock();
  return (
    <Stack>
      <AppText role="heading" variant="display" numberOfLines={2}>
        {`Good ${getDayPeriod(zone.getTime(now))}, ${getFirstName(employee.name)}`}
      </AppText>
      <AppText variant="detail">{formatFullDate(today)}</AppText>
    </Stack>
  );
}
