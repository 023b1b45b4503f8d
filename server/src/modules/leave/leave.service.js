import {getYear} from '@tallyday/domain/common/dates';
import {buildPage} from '../../lib/pagination.js';
import {getVisibleEmployee} from '../access/policy.js';
import {findLeaveBalances} from './leaveBalances.repository.js';

export async function listLeaveBalances(context, query) {
  const {database, actor, today} = context;
  const {employeeId, year = getYear(today), ...page} = query;
  const {id} = await getVisibleEmployee(context, employeeId);
  return buildPage(
    await findLeaveBalances(database, actor.companyId, id, year, page),
    page.limit,
    row => [row.name, row.leaveTypeId],
  );
}
