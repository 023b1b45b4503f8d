import {z} from 'zod';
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
