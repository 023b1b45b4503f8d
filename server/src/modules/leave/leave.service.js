import {getYear} from '@tallyday/domain/common/dates';
import {formatCount} from '@tallyday/domain/common/format';
import {LEAVE_TYPE_MESSAGE} from '@tallyday/domain/leave/leave';
import {ValidationError} from '../../lib/errors.js';
import {buildPage} from '../../lib/pagination.js';
import {getVisibleEmployee} from '../access/policy.js';
import {findEntry} from '../settings/catalog.repository.js';
import {CATALOGS} from '../settings/catalogs.js';
import {
  findLeaveBalances,
  saveEntitlement,
} from './leaveBalances.repository.js';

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

/** Returns the new balance, or throws a 422 if it would be overdrawn. */
export async function setEntitlement(
  transaction,
  context,
  employeeId,
  entitlement,
) {
  const {companyId} = context.actor;
  const {leaveTypeId, year} = entitlement;
  const employee = await getVisibleEmployee(context, employeeId);
  const {leaveTypes} = CATALOGS;
  if (!(await findEntry(transaction, companyId, leaveTypes, leaveTypeId))) {
    throw new ValidationError({leaveTypeId: LEAVE_TYPE_MESSAGE});
  }
  await saveEntitlement(transaction, companyId, {...entitlement, employeeId});
  const [balance] = await findLeaveBalances(
    transaction,
    companyId,
    employeeId,
    year,
    {leaveTypeId},
  );
  if (balance.available < 0) {
    throw new ValidationError({
      entitled: `${employee.name} already has ${formatCount(balance.taken + balance.pending, 'day')} taken or pending in ${year}. Enter at least that.`,
    });
  }
  return balance;
}
