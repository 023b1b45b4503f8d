import {getMonth} from '@tallyday/domain/common/dates';
import {formatMonth} from '@tallyday/domain/common/format';
import {isClosedMonth} from '@tallyday/domain/pay/lockOrder';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {Banner} from '../ui/Banner';

/** Warns that a change from `date`, which may be null, reaches a month whose pay is locked. */
export function LockedMonthBanner({
  date,
  message = 'Published payslips stay as they are. Any difference goes into the next pay run as a correction.',
}) {
  const {latestLockedMonth} = useRefreshedProfile().settings;
  return date && isClosedMonth(getMonth(date), latestLockedMonth) ? (
    <Banner
      tone="warning"
      icon="lock"
      title={`Pay is locked up to ${formatMonth(latestLockedMonth)}`}
      message={message}
    />
  ) : null;
}
