import {AccountScreen} from '../screens/employee/AccountScreen';
import {HomeScreen} from '../screens/employee/HomeScreen';
import {InboxScreen} from '../screens/employee/InboxScreen';

export const employeeRoutes = {
  Home: HomeScreen,
  Account: AccountScreen,
  Notifications: InboxScreen,
};
