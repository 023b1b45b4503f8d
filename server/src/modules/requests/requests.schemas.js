import {REQUEST_STATUSES, REQUEST_TYPES} from '@tallyday/domain/requests';
import {idSchema} from '@tallyday/domain/validation';
import {z} from 'zod';
import {leaveBalanceSchema} from '../leave/leave.schemas.js';

const nullableString = z.string().nullable();
const nullableNumber = z.number().nullable();
const nullableBoolean = z.boolean().nullable();

export const requestTypeSchema = z.enum(
  REQUEST_TYPES,
  'Choose mileage, leave, claim or overtime.',
);

export const requestStatusSchema = z.enum(REQUEST_STATUSES, 'Choose a status.');

/** The query parameters of `resolveOwnerFilter`. */
export const ownerFilterFields = {
  employeeId: idSchema.optional(),
  scope: z.enum(['own', 'team'], 'Use own or team.').default('own'),
};

// A request has only those of its own type.
const typeFieldsSchema = z.object({
  amount: nullableNumber,
  fromPlace: nullableString,
  toPlace: nullableString,
  purpose: nullableString,
  km: nullableNumber,
  isRoundTrip: nullableBoolean,
  odometerStart: nullableNumber,
  odometerEnd: nullableNumber,
  rate: nullableNumber,

  leaveTypeId: nullableString,
  leaveTypeName: nullableString,
  startDate: nullableString,
  endDate: nullableString,
  halfDay: nullableBoolean,
  halfDayPart: nullableString,
  days: nullableNumber,

  categoryId: nullableString,
  categoryName: nullableString,
  attachments: z.array(z.string()),

  startTime: nullableString,
  endTime: nullableString,
  endsNextDay: nullableBoolean,
  start: nullableString,
  end: nullableString,
  hours: nullableNumber,
  multiplier: nullableNumber,
});

export const requestSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  approverId: nullableString,
  approverName: nullableString,
  decidedById: nullableString,
  decidedByName: nullableString,
  isSelfApproved: z.boolean(),
  type: requestTypeSchema,
  status: requestStatusSchema,
  version: z.int(),
  date: nullableString,
  reason: nullableString,
  comment: nullableString,
  warnings: z.array(
    z.object({
      code: z.string(),
      title: z.string(),
      label: z.string(),
      message: z.string(),
    }),
  ),
  payRunId: nullableString,
  idempotencyKey: nullableString,
  createdAt: z.string(),
  submittedAt: nullableString,
  decidedAt: nullableString,

  ...typeFieldsSchema.partial().shape,
});

export const requestDetailSchema = requestSchema.extend({
  events: z.array(
    z.object({
      status: requestStatusSchema,
      actorName: z.string(),
      comment: nullableString,
      createdAt: z.string(),
    }),
  ),
  leaveBalances: z.array(leaveBalanceSchema),
  monthSoFar: z
    .object({month: z.string(), tripCount: z.int(), km: z.number()})
    .nullable(),
  canDecide: z.boolean(),
  payslipId: nullableString,
});

export const approvalSchema = requestSchema.extend({
  leaveDaysLeft: nullableNumber,
});

export const approvalSummarySchema = z.object({
  totalCount: z.int(),
  oldestSubmittedAt: nullableString,
  countsByType: z.object(
    Object.fromEntries(REQUEST_TYPES.map(type => [type, z.int()])),
  ),
});
