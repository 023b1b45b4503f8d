import {getMonth, getMonthRange} from '@tallyday/domain/common/dates';
import {EXPORT_PAGE_SIZE} from '../../lib/csv.js';
import {buildPage} from '../../lib/pagination.js';
import {getTeamSupervisorId, getVisibleEmployee} from '../access/policy.js';
import {presentRequest} from '../requests/presentRequest.js';
import {findRequests, REQUEST_ORDERS} from '../requests/requests.repository.js';
import {refreshWarnings} from '../requests/warnings.service.js';
import {
  findMonthTotals,
  findPersonTotals,
  findStatementHeading,
  findTeamTotals,
} from './mileage.repository.js';
import {COUNTED_STATUSES} from './trip.service.js';

const EMPTY_TOTALS = {tripCount: 0, distance: 0, km: 0, amount: 0};

export async function getMonthSummary(context, query) {
  const {database, actor, today} = context;
  const {id} = await getVisibleEmployee(context, query.employeeId);
  const month = query.month ?? getMonth(today);
  const rows = await findMonthTotals(database, actor.companyId, id, month);
  return {
    month,
    pending: EMPTY_TOTALS,
    approved: EMPTY_TOTALS,
    paid: EMPTY_TOTALS,
    rejected: EMPTY_TOTALS,
    ...Object.fromEntries(rows.map(row => [row.displayStatus, row])),
  };
}

export async function getMonthReport(context, query) {
  const {database, actor, today} = context;
  const filter = {
    ...query,
    month: query.month ?? getMonth(today),
    supervisorId: await getTeamSupervisorId(context),
  };
  const [rows, totals] = await Promise.all([
    findPersonTotals(database, actor.companyId, filter),
    findTeamTotals(database, actor.companyId, filter),
  ]);
  return {
    month: filter.month,
    totals,
    ...buildPage(rows, query.limit, row => [row.employeeName, row.id]),
  };
}

async function listCountedTrips(context, employeeId, month) {
  const trips = [];
  let page;
  do {
    page = await findRequests(context, {
      employeeId,
      ...getMonthRange(month),
      statuses: COUNTED_STATUSES,
      types: ['mileage'],
      order: REQUEST_ORDERS.earliestDateFirst,
      cursor: trips.at(-1),
      limit: EXPORT_PAGE_SIZE,
    });
    trips.push(...(await refreshWarnings(context, page)));
  } while (page.length > EXPORT_PAGE_SIZE);
  return trips.map(trip => presentRequest(context, trip));
}

export async function getStatement(context, query) {
  const {database, actor, today} = context;
  const {id} = await getVisibleEmployee(context, query.employeeId);
  const month = query.month ?? getMonth(today);
  const [heading, trips] = await Promise.all([
    findStatementHeading(database, actor.companyId, id),
    listCountedTrips(context, id, month),
  ]);
  return {...heading, month, issueDate: today, trips};
}
