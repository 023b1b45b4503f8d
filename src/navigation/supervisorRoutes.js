import {ApprovalsScreen} from '../screens/supervisor/ApprovalsScreen';
import {DashboardScreen} from '../screens/supervisor/DashboardScreen';
import {TeamMemberScreen} from '../screens/supervisor/TeamMemberScreen';
import {TeamRequestsScreen} from '../screens/supervisor/TeamRequestsScreen';
import {TeamScreen} from '../screens/supervisor/TeamScreen';

export const supervisorRoutes = {
  Approvals: ApprovalsScreen,
  TeamRequests: TeamRequestsScreen,
  Team: TeamScreen,
  TeamMember: TeamMemberScreen,
  Dashboard: DashboardScreen,
};
