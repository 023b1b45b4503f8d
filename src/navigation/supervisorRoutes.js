import {ApprovalsScreen} from '../screens/supervisor/ApprovalsScreen';
import {TeamRequestsScreen} from '../screens/supervisor/TeamRequestsScreen';

export const supervisorRoutes = {
  Approvals: ApprovalsScreen,
  TeamRequests: TeamRequestsScreen,
};
