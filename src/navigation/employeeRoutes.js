import {AccountDeletionScreen} from '../screens/employee/AccountDeletionScreen';
import {AccountEmailScreen} from '../screens/employee/AccountEmailScreen';
import {AccountPasswordScreen} from '../screens/employee/AccountPasswordScreen';
import {AccountScreen} from '../screens/employee/AccountScreen';
import {AttendanceCalendarScreen} from '../screens/employee/AttendanceCalendarScreen';
import {CancellationScreen} from '../screens/employee/CancellationScreen';
import {DriveScreen} from '../screens/employee/DriveScreen';
import {HomeScreen} from '../screens/employee/HomeScreen';
import {InboxScreen} from '../screens/employee/InboxScreen';
import {MileageLogScreen} from '../screens/employee/MileageLogScreen';
import {MyRequestsScreen} from '../screens/employee/MyRequestsScreen';
import {OutboxScreen} from '../screens/employee/OutboxScreen';
import {PayItemsScreen} from '../screens/employee/PayItemsScreen';
import {PayslipDetailScreen} from '../screens/employee/PayslipDetailScreen';
import {PayslipListScreen} from '../screens/employee/PayslipListScreen';
import {PrivacyScreen} from '../screens/employee/PrivacyScreen';
import {PunchScreen} from '../screens/employee/PunchScreen';
import {RequestDetailScreen} from '../screens/employee/RequestDetailScreen';
import {RequestFormScreen} from '../screens/employee/RequestFormScreen';

export const employeeRoutes = {
  Home: HomeScreen,
  Account: AccountScreen,
  AccountPassword: AccountPasswordScreen,
  AccountEmail: AccountEmailScreen,
  AccountDeletion: AccountDeletionScreen,
  Privacy: PrivacyScreen,
  Outbox: OutboxScreen,
  MyRequests: MyRequestsScreen,
  RequestDetail: RequestDetailScreen,
  RequestForm: RequestFormScreen,
  Cancellation: CancellationScreen,
  Drive: DriveScreen,
  MileageLog: MileageLogScreen,
  Notifications: InboxScreen,
  Punch: PunchScreen,
  AttendanceHistory: AttendanceCalendarScreen,
  Payslips: PayslipListScreen,
  Payslip: PayslipDetailScreen,
  PayItems: PayItemsScreen,
};
