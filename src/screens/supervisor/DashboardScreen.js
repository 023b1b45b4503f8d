import {getMonth} from '@tallyday/domain/common/dates';
import {formatDecimal} from '@tallyday/domain/common/format';
import {MonthSection} from '../../components/dashboard/MonthSection';
import {TodaySummary} from '../../components/dashboard/TodaySummary';
import {ListRow} from '../../components/ui/ListRow';
import {ListSection} from '../../components/ui/ListSection';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {StatusLabel} from '../../components/ui/StatusLabel';
import {usePolledDashboard} from '../../hooks/dashboard/usePolledDashboard';
import {useProfile} from '../../hooks/profile/useProfile';

export function DashboardScreen({navigation}) {
  const {permissions} = useProfile();
  const {query, isLive} = usePolledDashboard();
  const scope = permissions.includes('administer') ? 'company' : 'assigned';

  function renderDashboard({todaySummary, pendingApprovalCount}) {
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
            onPress={
              permissions.includes('decideRequests') &&
              (() => navigation.navigate('Approvals', {scope}))
            }
          />
        </ListSection>
        <MonthSection
          currentMonth={getMonth(todaySummary.date)}
          currentQuery={query}
        />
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
