import {TodayCard} from '../../components/attendance/TodayCard';
import {DriveBanner} from '../../components/drive/DriveBanner';
import {AttentionSection} from '../../components/home/AttentionSection';
import {Greeting} from '../../components/home/Greeting';
import {HomeHeader} from '../../components/home/HomeHeader';
import {HomeTiles} from '../../components/home/HomeTiles';
import {SetupChecklist} from '../../components/home/SetupChecklist';
import {SnapshotPrefetcher} from '../../components/home/SnapshotPrefetcher';
import {UnfinishedForms} from '../../components/requests/UnfinishedForms';
import {InitialsAvatar} from '../../components/ui/InitialsAvatar';
import {LeaveBalancePanel} from '../../components/leave/LeaveBalancePanel';
import {ListRow} from '../../components/ui/ListRow';
import {ListSection} from '../../components/ui/ListSection';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useScreenPreloading} from '../../hooks/home/useScreenPreloading';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {accountEndpoints} from '../../services/account.service';

export function HomeScreen({navigation}) {
  const {permissions} = useRefreshedProfile();
  const homeQuery = useCachedQuery(accountEndpoints.getHome);
  const home = homeQuery.data;
  useScreenPreloading();
  return (
    <ScreenLayout
      header={<HomeHeader unreadCount={home?.unreadNotificationCount} />}
      onRefresh={homeQuery.refetch}>
      <SnapshotPrefetcher
        hasPendingApprovals={home?.pendingApprovalCount > 0}
      />
      <Greeting />
      <DriveBanner />
      <TodayCard homeQuery={homeQuery} />
      <UnfinishedForms />
      <AttentionSection homeQuery={homeQuery} />
      {home && permissions.includes('administer') && (
        <SetupChecklist home={home} />
      )}
      <HomeTiles home={home} />
      {home && (
        <LeaveBalancePanel
          balances={home.leaveBalances}
          action={{
            label: 'Apply',
            onPress: () => navigation.navigate('RequestForm', {type: 'leave'}),
          }}
        />
      )}
      {home?.supervisor && (
        <ListSection>
          <ListRow
            leading={<InitialsAvatar name={home.supervisor.name} />}
            title={home.supervisor.name}
            subtitle="Your supervisor"
            status={
              home.supervisor.isPresent
                ? {label: 'In', tone: 'success'}
                : {label: 'Not in'}
            }
          />
        </ListSection>
      )}
      {permissions.includes('administer') && (
        <ListSection title="Admin">
          <ListRow
            icon="users"
            title="People"
            subtitle="Staff, supervisors and salaries"
            onPress={() => navigation.navigate('People')}
          />
          <ListRow
            icon="layers"
            title="Pay run"
            subtitle="Calculate and lock a month"
            onPress={() => navigation.navigate('PayRun')}
          />
          <ListRow
            icon="settings"
            title="Settings"
            subtitle="Hours, sites, rates and leave"
            onPress={() => navigation.navigate('Settings')}
          />
        </ListSection>
      )}
    </ScreenLayout>
  );
}
