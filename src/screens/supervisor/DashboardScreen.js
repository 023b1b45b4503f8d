import {getMonth} from '@tallyday/domain/dates';
import {formatDecimal, formatMonthName} from '@tallyday/domain/format';
import {ApprovedTotals} from '../../components/dashboard/ApprovedTotals';
import {MonthAttendance} from '../../components/dashboard/MonthAttendance';
import {TodaySummary} from '../../components/dashboard/TodaySummary';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ScreenLayout} from '../../components/ScreenLayout';
import {StatusLabel} from '../../components/StatusLabel';
import {usePolledDashboard} from '../../hooks/usePolledDashboard';
import {useProfile} from '../../hooks/useProfile';
import {isAdministrator} from '../../utils/roles';

export function DashboardScreen({navigation}) {
  const {employee} = useProfile();
  const {query, isLive} = usePolledDashboard();
  const scope = isAdministrator(employee) ? 'company' : 'assigned';

  function renderDashboard({todaySummary, monthSummary, pendingApprovalCount}) {
    const month = getMonth(todaySummary.date);
    return (
      <>
        <TodaySummary
          summary={todaySummary}
          onSelectStatus={status => navigation.navigate('Team', {status})}
        />
        <ListSection>
          <ListRow
            icon="check-square"
            iconTone="warning"
            title="Pending approvals"
            value={formatDecimal(pendingApprovalCount)}
            onPress={() => navigation.navigate('Approvals', {scope})}
          />
        </ListSection>
        <MonthAttendance
          monthName={formatMonthName(month)}
          summary={monthSummary}
        />
        <ApprovedTotals month={month} summary={monthSummary} />
      </>
    );
  }

  return (
    <ScreenLayout
      title="Dashboard"
      headerAction={isLive && <StatusLabel label="Live" tone="success" />}
      onRefresh={query.refetch}>
      <QueryBoundary query={query}>{renderDashboard}</QueryBoundary>
    </ScreenLayout>
  );
}
