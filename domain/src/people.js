import {z} from 'zod';
import {emailSchema} from './account.js';
import {workDaysSchema} from './schedule.js';
import {
  createIdSchema,
  createMoneySchema,
  dateSchema,
  flagSchema,
  nameSchema,
  timeSchema,
} from './validation.js';

/** The fields of a new person; only `name` and `email` are required. */
export function createPersonSchema(currencyDigits) {
  return z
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
    .extend({name: nameSchema, email: emailSchema});
}

export function createPersonChangesSchema(currencyDigits) {
  return createPersonSchema(currencyDigits)
    .extend({active: flagSchema, terminationDate: dateSchema.nullable()})
    .partial();
}
