import {useNavigation} from '@react-navigation/native';
import {formatCount, formatDecimal} from '@tallyday/domain/common/format';
import {minutesInHour} from 'date-fns/constants';
import {useCachedList} from '../../hooks/common/useCachedQuery';
import {dashboardEndpoints} from '../../services/dashboard.service';
import {listCountMetrics} from '../../utils/attendance/statusCounts';
import {joinDetails} from '../../utils/common/text';
import {EmptyPlaceholder} from '../ui/EmptyPlaceholder';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {MetricPanel} from '../ui/MetricPanel';
import {PagedList} from '../ui/PagedList';

const formatWholeHours = minutes =>
  `${formatDecimal(Math.round(minutes / minutesInHour))} h`;

function ReportTotals({totals}) {
  const {workedMinutes, missingPunchCount} = totals;
  return (
    <ListSection>
      <MetricPanel
        metrics={[
          {label: 'Worked', value: formatWholeHours(workedMinutes)},
          ...listCountMetrics(totals, ['late', 'absent']),
          {label: 'Incomplete', value: formatDecimal(missingPunchCount)},
        ]}
      />
    </ListSection>
  );
}

function listBadges({absentCount, missingPunchCount}) {
  return [
    absentCount > 0 && {label: `${absentCount} absent`, tone: 'danger'},
    missingPunchCount > 0 && {
      label: formatCount(missingPunchCount, 'missing punch', 'missing punches'),
      tone: 'warning',
    },
  ].filter(Boolean);
}

function ReportRow({month, row}) {
  const navigation = useNavigation();
  const {employeeId, employeeName, lateCount, leaveDays, overtimeHours} = row;
  return (
    <ListRow
      leading={<InitialsAvatar name={employeeName} />}
      title={employeeName}
      subtitle={joinDetails(
        formatCount(row.presentCount, 'day'),
        lateCount > 0 && `${lateCount} late`,
        leaveDays > 0 && `${formatDecimal(leaveDays)} leave`,
        overtimeHours > 0 && `${formatDecimal(overtimeHours)} h overtime`,
      )}
      badges={listBadges(row)}
      value={formatWholeHours(row.workedMinutes)}
      hasChevron={false}
      onPress={() =>
        navigation.navigate('AttendanceHistory', {employeeId, month})
      }
    />
  );
}

export function AttendanceReport({month, header}) {
  const list = useCachedList(dashboardEndpoints.listMonthReport, {month});
  return (
    <PagedList
      list={list}
      items={list.items.map(row => ({id: row.employeeId, ...row}))}
      header={header}
      summary={
        list.items.length > 0 && (
          <ReportTotals totals={list.data.pages[0].totals} />
        )
      }
      getGroupTitle={({needsReview}) =>
        needsReview
          ? 'Needs a look'
          : list.items[0].needsReview && 'Everyone else'
      }
      renderItem={row => <ReportRow month={month} row={row} />}
      emptyState={
        <EmptyPlaceholder
          icon="users"
          title="No one to report on"
          message="Nobody in your team was employed in this month."
        />
      }
    />
  );
}
