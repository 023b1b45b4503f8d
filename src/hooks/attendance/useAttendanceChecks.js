import {useNavigation} from '@react-navigation/native';
import {formatDecimal} from '@tallyday/domain/common/format';
import {dashboardEndpoints} from '../../services/dashboard.service';
import {EXCEPTION_KINDS} from '../../utils/attendance/exceptionKinds';
import {useCachedList} from '../common/useCachedQuery';

/** Returns the props of a `ListRow` for each kind of attendance exception that `month` has. */
export function useAttendanceChecks(month) {
  const navigation = useNavigation();
  const {data, error, refetch} = useCachedList(
    dashboardEndpoints.listExceptions,
    {month, limit: 1},
  );
  if (!data) {
    const failureRow = {
      icon: 'cloud-off',
      title: 'Attendance could not be checked',
      subtitle: 'Tap to try again',
      onPress: refetch,
    };
    return error ? [failureRow] : [];
  }
  const {counts} = data.pages[0];
  return Object.entries(EXCEPTION_KINDS)
    .filter(([kind]) => counts[kind] > 0)
    .map(([kind, {title, icon, tone}]) => ({
      title,
      icon,
      iconTone: tone,
      value: formatDecimal(counts[kind]),
      onPress: () => navigation.navigate('AttendanceExceptions', {month, kind}),
    }));
}
