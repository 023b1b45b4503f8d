import {sumDecimals} from '@tallyday/domain/common/decimal';
import {formatCount, formatMoney} from '@tallyday/domain/common/format';
import {formatHours} from '../requests/requestSummary';
import {joinDetails} from '../common/text';

/** Maps each employee id to their requests, in order of each person's oldest. */
export function groupByEmployee(requests) {
  const groups = new Map();
  for (const request of requests) {
    if (!groups.has(request.employeeId)) {
      groups.set(request.employeeId, []);
    }
    groups.get(request.employeeId).push(request);
  }
  return groups;
}

/** "RM 63.90 · 2 days of leave · 2 h of overtime". */
export function describeTotals(requests, company) {
  const [amount, days, hours] = ['amount', 'days', 'hours'].map(field =>
    sumDecimals(requests.map(request => request[field] ?? 0)),
  );
  return joinDetails(
    amount > 0 && formatMoney(amount, company),
    days > 0 && `${formatCount(days, 'day')} of leave`,
    hours > 0 && `${formatHours(hours)} of overtime`,
  );
}
