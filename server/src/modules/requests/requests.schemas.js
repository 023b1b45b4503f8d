import {
  REQUEST_STATUSES,
  REQUEST_TYPES,
} from '@tallyday/domain/requests/lifecycle';
import {idSchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {dateField, idField, instantField} from '../../lib/routeSchemas.js';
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

  leaveTypeId: idField.nullable(),
  leaveTypeName: nullableString,
  startDate: dateField.nullable(),
  endDate: dateField.nullable(),
  halfDay: nullableBoolean,
  halfDayPart: nullableString,
  days: nullableNumber,

  categoryId: idField.nullable(),
  categoryName: nullableString,
  attachments: z.array(z.string()),

  startTime: nullableString,
  endTime: nullableString,
  endsNextDay: nullableBoolean,
  start: instantField.nullable(),
  end: instantField.nullable(),
  hours: nullableNumber,
  multiplier: nullableNumber,
});

export const requestSchema = z.object({
  id: idField,
  companyId: idField,
  employeeId: idField,
  employeeName: z.string(),
  approverId: idField.nullable(),
  approverName: nullableString,
  decidedById: idField.nullable(),
  decidedByName: nullableString,
  isSelfApproved: z.boolean(),
  type: requestTypeSchema,
  status: requestStatusSchema,
  version: z.int(),
  date: dateField.nullable(),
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
  payRunId: idField.nullable(),
  idempotencyKey: nullableString,
  createdAt: instantField,
  submittedAt: instantField.nullable(),
  decidedAt: instantField.nullable(),

  ...typeFieldsSchema.partial().shape,
});

export const requestDetailSchema = requestSchema.extend({
  events: z.array(
    z.object({
      status: requestStatusSchema,
      actorName: z.string(),
      comment: nullableString,
      createdAt: instantField,
    }),
  ),
  leaveBalances: z.array(leaveBalanceSchema),
  monthSoFar: z
    .object({month: z.string(), tripCount: z.int(), km: z.number()})
    .nullable(),
  canDecide: z.boolean(),
  payslipId: idField.nullable(),
});

export const approvalSchema = requestSchema.extend({
  leaveDaysLeft: nullableNumber,
});

export const approvalSummarySchema = z.object({
  totalCount: z.int(),
  oldestSubmittedAt: instantField.nullable(),
  countsByType: z.object(
    Object.fromEntries(REQUEST_TYPES.map(type => [type, z.int()])),
  ),
});
