import {formatMonth} from '@tallyday/domain/common/format';
import {ExceptionRow} from '../../components/attendance/ExceptionRow';
import {Banner} from '../../components/ui/Banner';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {PagedList} from '../../components/ui/PagedList';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedList} from '../../hooks/common/useCachedQuery';
import {dashboardEndpoints} from '../../services/dashboard.service';
import {EXCEPTION_KINDS} from '../../utils/attendance/exceptionKinds';

/** The people and dates behind one attendance count of "Check before locking". */
export function AttendanceExceptionsScreen({route}) {
  const {month, kind} = route.params;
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
        renderItem={exception => <ExceptionRow exception={exception} />}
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
