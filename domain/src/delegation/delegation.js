import {z} from 'zod';
import {isInRange} from '../common/dates.js';
import {addRules, createIdSchema, dateSchema} from '../common/validation.js';

export const delegationSchema = addRules(
  z.object({
    delegateId: createIdSchema('Choose a colleague.'),
    startDate: dateSchema,
    endDate: dateSchema,
  }),
  ({startDate, endDate}) =>
    endDate < startDate
      ? {endDate: 'The last day cannot be before the first.'}
      : null,
);

export function isDelegationCurrent(delegation, today) {
  return isInRange(delegation, today);
}
