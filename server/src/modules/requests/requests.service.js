import {getMonth, getMonthRange} from '@tallyday/domain/common/dates';
import {
  canDecideRequest,
  REQUEST_STATUSES,
  REQUEST_TYPES,
  SUBMITTED_STATUSES,
} from '@tallyday/domain/requests/lifecycle';
import {buildPage} from '../../lib/pagination.js';
import {canViewEmployee} from '../access/visibility.js';
import {findBalancesForDates} from '../leave/leaveBalances.repository.js';
import {findMonthToDateTotals} from '../mileage/mileage.repository.js';
import {loadVisibleRequest, resolveOwnerFilter} from './requestAccess.js';
import {
  findPayslipId,
  findRequests,
  REQUEST_ORDERS,
} from './requests.repository.js';
import {presentEvents, presentRequest} from './presentRequest.js';

export async function listRequests(context, query) {
  const {database, actor, zone} = context;
  const {scope, type, status, month, isPaid, cursor, limit} = query;
  const owner = await resolveOwnerFilter(context, query);
  const visibleStatuses =
    scope === 'own' && owner.employeeId === actor.id
      ? REQUEST_STATUSES
      : SUBMITTED_STATUSES;
  const rows = await findRequests(database, actor.companyId, {
    ...owner,
    ...(month && getMonthRange(month)),
    statuses: visibleStatuses.filter(item => !status || item === status),
    types: type ? [type] : REQUEST_TYPES,
    isPaid,
    order:
      month || scope === 'team'
        ? REQUEST_ORDERS.latestDateFirst
        : REQUEST_ORDERS.newestFirst,
    cursor: cursor && {createdAt: cursor[0], id: cursor[1], date: cursor[2]},
    limit,
  });
  return buildPage(
    rows,
    limit,
    row => [new Date(row.createdAt), row.id, row.date],
    row => presentRequest(row, zone),
  );
}

/** For leave, the balances of the years that it covers; else of this year. */
function listOwnerBalances({database, today}, request) {
  const {companyId, employeeId, type, date, endDate} = request;
  const dates = type === 'leave' && date ? [date, endDate ?? date] : [today];
  return findBalancesForDates(database, companyId, employeeId, dates);
}

export async function getRequestDetail(context, requestId) {
  const {database, actor, zone} = context;
  const request = await loadVisibleRequest(database, actor, requestId);
  const {companyId, employeeId, supervisorId, type, date} = request;
  // Having decided a request gives no access to its owner's other records.
  const canViewOwner = canViewEmployee(actor, {id: employeeId, supervisorId});
  const [leaveBalances, monthSoFar, payslipId] = await Promise.all([
    canViewOwner ? listOwnerBalances(context, request) : [],
    canViewOwner && type === 'mileage' && date
      ? findMonthToDateTotals(database, companyId, employeeId, getMonth(date))
      : null,
    request.payRunId && employeeId === actor.id
      ? findPayslipId(database, companyId, request)
      : null,
  ]);
  return {
    ...presentRequest(request, zone),
    events: presentEvents(request, zone),
    leaveBalances,
    monthSoFar,
    payslipId,
    canDecide: canDecideRequest(actor, request),
  };
}
