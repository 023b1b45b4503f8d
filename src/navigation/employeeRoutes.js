import {AccountScreen} from '../screens/employee/AccountScreen';
import {AttendanceCalendarScreen} from '../screens/employee/AttendanceCalendarScreen';
import {ClaimFormScreen} from '../screens/employee/ClaimFormScreen';
import {HomeScreen} from '../screens/employee/HomeScreen';
import {InboxScreen} from '../screens/employee/InboxScreen';
import {LeaveFormScreen} from '../screens/employee/LeaveFormScreen';
import {MileageFormScreen} from '../screens/employee/MileageFormScreen';
import {MileageLogScreen} from '../screens/employee/MileageLogScreen';
import {MyRequestsScreen} from '../screens/employee/MyRequestsScreen';
import {OutboxScreen} from '../screens/employee/OutboxScreen';
import {OvertimeFormScreen} from '../screens/employee/OvertimeFormScreen';
import {PayItemsScreen} from '../screens/employee/PayItemsScreen';
import {PayslipDetailScreen} from '../screens/employee/PayslipDetailScreen';
import {PayslipListScreen} from '../screens/employee/PayslipListScreen';
import {PunchScreen} from '../screens/employee/PunchScreen';
import {RequestDetailScreen} from '../screens/employee/RequestDetailScreen';

export const employeeRoutes = {
  Home: HomeScreen,
  Account: AccountScreen,
  Outbox: OutboxScreen,
  MyRequests: MyRequestsScreen,
  RequestDetail: RequestDetailScreen,
  MileageForm: MileageFormScreen,
  MileageLog: MileageLogScreen,
  LeaveForm: LeaveFormScreen,
  ClaimForm: ClaimFormScreen,
  OvertimeForm: OvertimeFormScreen,
  Notifications: InboxScreen,
  Punch: PunchScreen,
  AttendanceHistory: AttendanceCalendarScreen,
  Payslips: PayslipListScreen,
  Payslip: PayslipDetailScreen,
  PayItems: PayItemsScreen,
};
