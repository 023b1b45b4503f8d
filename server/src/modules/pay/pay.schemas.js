import {PAY_AMOUNT_FIELDS} from '@tallyday/domain/pay/payLine';
import {
  getFlagCountField,
  REVIEW_FLAGS,
} from '@tallyday/domain/pay/reviewFlags';
import {monthSchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';

/** Sort key of a list with one row per month. */
export const MONTH_CURSOR = [monthSchema];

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
  hours: z.number().optional(),
  multiplier: z.number().optional(),
  days: z.number().optional(),
});

export const payLineSchema = z.object({
  id: z.string(),
  payRunId: z.string(),
  month: z.string(),
  publishedAt: z.string().nullable(),
  employeeId: z.string(),
  employeeName: z.string(),
  employeeEmail: z.string(),
  companyName: z.string(),
  currency: z.string(),
  currencySymbol: z.string(),
  currencyDigits: z.int(),
  baseSalary: z.number(),
  monthlyAllowances: z.number(),
  proration: z.object({employedDays: z.int(), totalDays: z.int()}).nullable(),
  monthlyWorkDays: z.int(),
  dailyWorkMinutes: z.int(),
  dailyRate: z.number(),
  hourlyRate: z.number(),
  ...Object.fromEntries(PAY_AMOUNT_FIELDS.map(field => [field, z.number()])),
  items: z.array(payItemSchema),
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
