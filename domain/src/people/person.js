import {z} from 'zod';
import {emailSchema} from '../auth/account.js';
import {memoize} from '../common/memoize.js';
import {workDaysSchema} from '../schedules/schedule.js';
import {
  createIdSchema,
  createMoneySchema,
  dateSchema,
  flagSchema,
  nameSchema,
  timeSchema,
} from '../common/validation.js';

/** The fields of a new person; only `name` and `email` are required. */
export const createPersonSchema = memoize(currencyDigits =>
  z
    .object({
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
    .extend({active: flagSchema, terminationDate: dateSchema.nullable()})
    .partial(),
);
