import {formatFullDate, getFirstName} from '@tallyday/domain/common/format';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {AppText} from '../ui/AppText';
import {Stack} from '../ui/Stack';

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
