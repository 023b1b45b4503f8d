import {getMonth} from '@tallyday/domain/common/dates';
import {buildPage} from '../../lib/pagination.js';
import {getVisibleEmployee} from '../access/policy.js';
import {
  findLastOdometer,
  findMonthTotals,
  findPlaces,
  findRoutes,
} from './mileage.repository.js';

const EMPTY_TOTALS = {tripCount: 0, km: 0, amount: 0};

export async function listRoutes({database, actor}, query) {
  const rows = await findRoutes(database, actor.companyId, actor.id, query);
  return buildPage(rows, query.limit, row => row.sortKeys);
}

export async function getSuggestions({database, actor}) {
  const [places, lastOdometer] = await Promise.all([
    findPlaces(database, actor.companyId, actor.id),
    findLastOdometer(database, actor.companyId, actor.id),
  ]);
  return {places, lastOdometer};
}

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
