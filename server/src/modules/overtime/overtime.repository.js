import sql from 'sql-template-tag';
import {listColumns} from '../../lib/sqlFragments.js';
import {
  buildCountedCondition,
  IS_PENDING_OR_APPROVED,
  selectPaySources,
} from '../requests/requestFragments.repository.js';

const PAY_FIELDS = ['startTime', 'endTime', 'hours', 'multiplier'];

export const OVERTIME_STORAGE = {
  storedFields: [...PAY_FIELDS, 'endsNextDay'],
  instantFields: ['startAt', 'endAt'],
  derivedColumns: sql`request.paid_amount = 0 AS "isPayReversed"`,
  monthTotal: {field: 'overtimeHours', column: 'hours'},
  paySources: selectPaySources('overtime', listColumns('request', PAY_FIELDS)),
};

/** Overtime ends by the next day, so only adjacent dates can overlap. */
export function findOverlappingOvertime(
  transaction,
  companyId,
  employeeId,
  {date, startAt, endAt},
) {
  return transaction.queryRow(sql`
    SELECT date, start_time AS "startTime", end_time AS "endTime" FROM request
    WHERE company_id = ${companyId} AND employee_id = ${employeeId} AND ${IS_PENDING_OR_APPROVED}
      AND type = 'overtime' AND date BETWEEN ${date}::date - 1 AND ${date}::date + 1
      AND start_at < ${endAt} AND end_at > ${startAt}
    ORDER BY start_at LIMIT 1`);
}

/** `scope` is that of `buildCountedCondition`. */
export function findCountedOvertime(transaction, companyId, scope) {
  return transaction.queryRows(sql`
    SELECT ${listColumns('request', ['id', 'employeeId', 'status', 'date', 'termsVersion', 'multiplier'])}
    FROM request WHERE ${buildCountedCondition(companyId, 'overtime', scope)}`);
}
