import {ApprovalsScreen} from '../screens/supervisor/ApprovalsScreen';
import {AttendanceExceptionsScreen} from '../screens/supervisor/AttendanceExceptionsScreen';
import {DashboardScreen} from '../screens/supervisor/DashboardScreen';
import {MonthReportScreen} from '../screens/supervisor/MonthReportScreen';
import {TeamMemberScreen} from '../screens/supervisor/TeamMemberScreen';
import {TeamRequestsScreen} from '../screens/supervisor/TeamRequestsScreen';
import {TeamScreen} from '../screens/supervisor/TeamScreen';
import {UpcomingLeaveScreen} from '../screens/supervisor/UpcomingLeaveScreen';

export const approvalRoutes = {Approvals: ApprovalsScreen};

export const teamRoutes = {
  TeamRequests: TeamRequestsScreen,
  Team: TeamScreen,
  TeamMember: TeamMemberScreen,
  UpcomingLeave: UpcomingLeaveScreen,
  Dashboard: DashboardScreen,
  MonthReport: MonthReportScreen,
  AttendanceExceptions: AttendanceExceptionsScreen,
};
