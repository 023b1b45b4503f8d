import {AttendanceCalendarScreen} from '../screens/employee/AttendanceCalendarScreen';
import {PunchScreen} from '../screens/employee/PunchScreen';

export const attendanceRoutes = {
  employee: {Punch: PunchScreen, AttendanceHistory: AttendanceCalendarScreen},
  supervisor: {},
};
