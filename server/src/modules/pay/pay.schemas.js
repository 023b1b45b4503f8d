import {PAY_AMOUNT_FIELDS} from '@tallyday/domain/pay/payLine';
import {
  getFlagCountField,
  REVIEW_FLAGS,
} from '@tallyday/domain/pay/reviewFlags';
import {monthSchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {ratePartsSchema} from '../mileage/mileage.schemas.js';

/** Sort key of a list with one row per month. */
export const MONTH_CURSOR = [monthSchema];

const amountFields = Object.fromEntries(
  PAY_AMOUNT_FIELDS.map(field => [field, z.number()]),
);

const salaryFields = {baseSalary: z.number(), monthlyAllowances: z.number()};

const basisFields = {
  ...salaryFields,
  monthlyWorkDays: z.int(),
  dailyWorkMinutes: z.int(),
  dailyRate: z.number(),
  hourlyRate: z.number(),
};

export const payRunSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  month: z.string(),
  status: z.enum(['draft', 'locked']),
  version: z.int(),
  employeeCount: z.int(),
  netTotal: z.number(),
  createdAt: z.string(),
  lockedAt: z.string().nullable(),
});

export const payRunDetailSchema = payRunSchema.extend({
  totals: z.object(amountFields),
  previousNetTotal: z.number().nullable(),
  review: z.object({
    pendingRequestCount: z.int(),
    ...Object.fromEntries(
      REVIEW_FLAGS.map(flag => [getFlagCountField(flag), z.int()]),
    ),
  }),
});

const payItemSchema = z.object({
  requestId: z.string(),
  type: z.enum(['leave', 'claim', 'overtime', 'mileage']),
  date: z.string(),
  isCarriedOver: z.boolean(),
  description: z.string(),
  amount: z.number().optional(),
  paidAmount: z.number().optional(),
  km: z.number().optional(),
  rate: z.number().optional(),
  distance: z.number().optional(),
  distanceUnit: z.string().optional(),
  rateParts: ratePartsSchema.optional(),
  expenses: z
    .array(z.object({kind: z.string(), amount: z.number()}))
    .optional(),
  hours: z.number().optional(),
  multiplier: z.number().optional(),
  days: z.number().optional(),
});

const correctionSchema = z.object({
  month: z.string(),
  amount: z.number(),
  description: z.string(),
  reasons: z.array(z.string()),
  // What each amount of the corrected line adds to `amount`.
  parts: z.array(z.object({field: z.string(), amount: z.number()})),
  changes: z.array(
    z.object({
      reason: z.string(),
      description: z.string(),
      actorName: z.string(),
      date: z.string(),
    }),
  ),
});

const adjustmentItemSchema = z.object({
  id: z.string(),
  description: z.string(),
  amount: z.number(),
  month: z.string(),
  endMonth: z.string().nullable(),
});

export const payAdjustmentSchema = adjustmentItemSchema.extend({
  employeeId: z.string(),
});

export const payLineSchema = z.object({
  id: z.string(),
  payRunId: z.string(),
  month: z.string(),
  publishedAt: z.string().nullable(),
  employeeId: z.string(),
  employeeName: z.string(),
  employeeEmail: z.string(),
  staffNumber: z.string().nullable(),
  companyName: z.string(),
  currency: z.string(),
  currencySymbol: z.string(),
  currencyDigits: z.int(),
  ...basisFields,
  ...amountFields,
  isShortfallOwed: z.boolean(),
  proration: z.object({employedDays: z.int(), totalDays: z.int()}).nullable(),
  // Empty unless the salary or the allowances change within the month.
  salaryParts: z.array(z.object({...salaryFields, days: z.int()})),
  items: z.array(payItemSchema),
  // The terms of each item whose rate is not the line's.
  itemRates: z.array(
    z.object({type: z.string(), date: z.string(), ...basisFields}),
  ),
  correctionItems: z.array(correctionSchema),
  adjustmentItems: z.array(adjustmentItemSchema),
});

export function presentPayRun(run, zone) {
  return {
    ...run,
    createdAt: zone.formatInstant(run.createdAt),
    lockedAt: zone.formatInstant(run.lockedAt),
  };
}

export function presentPayLine(line, zone) {
  return {...line, publishedAt: zone.formatInstant(line.publishedAt)};
}
