import {AttendanceCalendarScreen} from '../screens/employee/AttendanceCalendarScreen';
import {PunchScreen} from '../screens/employee/PunchScreen';
import {DashboardScreen} from '../screens/supervisor/DashboardScreen';
import {TeamMemberScreen} from '../screens/supervisor/TeamMemberScreen';
import {TeamScreen} from '../screens/supervisor/TeamScreen';

export const attendanceRoutes = {
  employee: {Punch: PunchScreen, AttendanceHistory: AttendanceCalendarScreen},
  supervisor: {
    Team: TeamScreen,
    TeamMember: TeamMemberScreen,
    Dashboard: DashboardScreen,
  },
};
