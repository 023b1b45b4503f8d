import {z} from 'zod';
import {emailSchema} from '../auth/auth.js';
import {memoize} from '../common/memoize.js';
import {workDaysSchema} from '../schedules/schedule.js';
import {
  createIdSchema,
  createMoneySchema,
  createStringSchema,
  dateSchema,
  flagSchema,
  nameSchema,
  timeSchema,
} from '../common/validation.js';
import {findPeriodsError} from './employmentChanges.js';

export const PAY_TERM_FIELDS = ['baseSalary', 'monthlyAllowances'];

export const OWN_EMAIL_MESSAGE =
  'Change your own e-mail in Account, where a code confirms it.';

const MAX_STAFF_NUMBER_LENGTH = 40;
const MAX_PERIOD_COUNT = 100;
const PERIODS_MESSAGE = `Enter from 1 to ${MAX_PERIOD_COUNT} periods.`;

const staffNumberSchema = createStringSchema(
  MAX_STAFF_NUMBER_LENGTH,
  'Enter the staff number as text.',
)
  .nullable()
  .transform(text => text || null);

const employmentPeriodsSchema = z
  .array(
    z.object(
      {startDate: dateSchema, endDate: dateSchema.nullable().default(null)},
      PERIODS_MESSAGE,
    ),
    PERIODS_MESSAGE,
  )
  .min(1, PERIODS_MESSAGE)
  .max(MAX_PERIOD_COUNT, PERIODS_MESSAGE)
  .transform((periods, context) => {
    const sortedPeriods = [...periods].sort((left, right) =>
      left.startDate.localeCompare(right.startDate),
    );
    const message = findPeriodsError(sortedPeriods);
    if (message) {
      context.addIssue({code: 'custom', message});
    }
    return sortedPeriods;
  });

/** The fields of a new person; only `name` and `email` are required. */
export const createPersonSchema = memoize(currencyDigits =>
  z
    .object({
      staffNumber: staffNumberSchema,
      role: z.enum(['staff', 'hr'], 'Choose a role.'),
      supervisorId: createIdSchema('Choose a supervisor.').nullable(),
      baseSalary: createMoneySchema(currencyDigits),
      monthlyAllowances: createMoneySchema(currencyDigits),
      joinDate: dateSchema,
      workStart: timeSchema.nullable(),
      workEnd: timeSchema.nullable(),
      workDays: workDaysSchema.nullable(),
    })
    .partial()
    .extend({name: nameSchema, email: emailSchema}),
);

export const createPersonChangesSchema = memoize(currencyDigits =>
  createPersonSchema(currencyDigits)
    .extend({
      terminationDate: dateSchema.nullable(),
      employmentPeriods: employmentPeriodsSchema,
      successorId: createIdSchema('Choose who takes their reports.').nullable(),
      active: flagSchema,
      effectiveDate: dateSchema.nullable(),
    })
    .partial(),
);
