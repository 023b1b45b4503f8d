import {formatDateNear, formatMonth} from '@tallyday/domain/common/format';
import {Banner} from '../../components/ui/Banner';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {ListRow} from '../../components/ui/ListRow';
import {PagedList} from '../../components/ui/PagedList';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedList} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {dashboardEndpoints} from '../../services/dashboard.service';
import {EXCEPTION_KINDS} from '../../utils/attendance/exceptionKinds';

/** The people and dates behind one attendance count of "Check before locking". */
export function AttendanceExceptionsScreen({navigation, route}) {
  const {month, kind} = route.params;
  const {today} = useCompanyClock();
  const {title, icon, explanation} = EXCEPTION_KINDS[kind];
  const list = useCachedList(dashboardEndpoints.listExceptions, {month, kind});
  return (
    <ScreenLayout title={title} isScrollable={false}>
      <PagedList
        list={list}
        items={list.items.map(item => ({
          id: `${item.employeeId} ${item.date}`,
          ...item,
        }))}
        summary={
          list.items.length > 0 && <Banner icon={icon} message={explanation} />
        }
        getGroupKey={item => item.employeeId}
        getGroupTitle={item => item.employeeName}
        renderItem={({employeeId, date, leaveRequestIds}) => (
          <ListRow
            title={formatDateNear(date, today)}
            subtitle={
              kind === 'absence' && leaveRequestIds.length > 0 && 'Half a day'
            }
            onPress={() =>
              navigation.navigate('AttendanceHistory', {employeeId, date})
            }
          />
        )}
        emptyState={
          <EmptyPlaceholder
            icon="check-circle"
            title="Nothing to check"
            message={`There are none in ${formatMonth(month)}.`}
          />
        }
      />
    </ScreenLayout>
  );
}
