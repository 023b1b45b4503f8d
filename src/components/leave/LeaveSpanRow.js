import {useNavigation} from '@react-navigation/native';
import {formatCount, formatDateRange} from '@tallyday/domain/common/format';
import {describeRequestStatus} from '../../config/requestLabels';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {ListRow} from '../ui/ListRow';

export function LeaveSpanRow({span}) {
  const navigation = useNavigation();
  const {today} = useCompanyClock();
  const {id, employeeName, startDate, endDate, days, isPending} = span;
  return (
    <ListRow
      leading={<InitialsAvatar name={employeeName} />}
      title={employeeName}
      subtitle={formatDateRange(startDate, endDate, today)}
      value={formatCount(days, 'day')}
      status={describeRequestStatus(isPending ? 'pending' : 'approved')}
      hasChevron={false}
      onPress={() => navigation.push('RequestDetail', {id})}
    />
  );
}
