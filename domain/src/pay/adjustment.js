import {z} from 'zod';
import {getMonth} from '../common/dates.js';
import {MONEY_LIMIT} from '../common/money.js';
import {
  addRules,
  createMoneySchema,
  createOptionalSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  MAX_YEAR,
  monthSchema,
} from '../common/validation.js';

export const ADJUSTMENT_FIELDS = ['description', 'amount', 'month', 'endMonth'];

/** The `endMonth` of an adjustment that repeats for as long as the person is employed. */
export const OPEN_END_MONTH = `${MAX_YEAR}-12`;

/**
 * Whether `adjustment` applies in `month`, which is one of its months. It repeats
 * within one employment period: the latest that includes its first month, else the next.
 */
export function isAdjustmentDue(adjustment, {employmentPeriods}, month) {
  const periods = employmentPeriods
    .filter(({startDate, endDate}) => endDate === null || endDate >= startDate)
    .map(({startDate, endDate}) => ({
      startMonth: getMonth(startDate),
      endMonth: endDate ? getMonth(endDate) : OPEN_END_MONTH,
    }))
    .filter(({endMonth}) => endMonth >= adjustment.month);
  const period =
    periods.findLast(({startMonth}) => startMonth <= adjustment.month) ??
    periods[0];
  return (
    month === adjustment.month ||
    (Boolean(period) && month >= period.startMonth && month <= period.endMonth)
  );
}

/** The zod shape of `ADJUSTMENT_FIELDS`. Without an `endMonth`, the amount is added once. */
export function createAdjustmentFields(currencyDigits) {
  return {
    description: createTextSchema(MAX_NAME_LENGTH, 'Say what this is for.'),
    amount: createMoneySchema(currencyDigits, {
      min: 10 ** -currencyDigits - MONEY_LIMIT,
    }).refine(amount => amount !== 0, 'Enter an amount other than 0.'),
    month: monthSchema,
    endMonth: createOptionalSchema(monthSchema),
  };
}

export function createAdjustmentSchema(currencyDigits) {
  return addRules(
    z.object(createAdjustmentFields(currencyDigits)),
    ({month, endMonth}) =>
      endMonth !== null && endMonth < month
        ? {endMonth: 'The last month cannot be before the first.'}
        : null,
  );
}
