import {PayRunScreen} from '../screens/admin/PayRunScreen';
import {PayItemsScreen} from '../screens/employee/PayItemsScreen';
import {PayslipDetailScreen} from '../screens/employee/PayslipDetailScreen';
import {PayslipListScreen} from '../screens/employee/PayslipListScreen';

export const payRoutes = {
  employee: {
    Payslips: PayslipListScreen,
    Payslip: PayslipDetailScreen,
    PayItems: PayItemsScreen,
  },
  admin: {PayRun: PayRunScreen},
};
