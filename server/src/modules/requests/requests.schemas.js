import {REQUEST_STATUSES} from '@tallyday/domain/requests/lifecycle';
import {
  REQUEST_TYPES,
  SUBMITTABLE_TYPES,
} from '@tallyday/domain/requests/requestTypes';
import {idSchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {dateField, idField, instantField} from '../../lib/routeSchemas.js';

const nullableString = z.string().nullable();

const createTypeSchema = types =>
  z.enum(types, `Choose one of ${types.join(', ')}.`);

export const requestTypeSchema = createTypeSchema(REQUEST_TYPES);
export const submittableTypeSchema = createTypeSchema(SUBMITTABLE_TYPES);

export const requestStatusSchema = z.enum(REQUEST_STATUSES, 'Choose a status.');
const responseStatusSchema = requestStatusSchema.exclude(['cancelled']);

/** The query parameters of `resolveOwnerFilter`. */
export const ownerFilterFields = {
  employeeId: idSchema.optional(),
  scope: z.enum(['own', 'team'], 'Use own or team.').default('own'),
};

const commonFieldsSchema = z.object({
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
  status: responseStatusSchema,
  isCancelled: z.boolean(),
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
  hasUnansweredQuestion: z.boolean(),
  sourceRequestId: idField.nullable(),
  resubmissionId: idField.nullable(),
  payRunId: idField.nullable(),
  idempotencyKey: nullableString,
  createdAt: instantField,
  submittedAt: instantField.nullable(),
  decidedAt: instantField.nullable(),
  attachments: z.array(z.string()),
});

export const eventSchema = z.object({
  id: idField,
  kind: z.string(),
  status: responseStatusSchema,
  actorId: idField,
  actorName: z.string(),
  comment: nullableString,
  details: z.record(z.string(), z.unknown()),
  createdAt: instantField,
});

/** Each argument is the merged zod shape of all types. A request has only the `responseFields` of its own. */
export function createResponseSchemas({
  responseFields,
  detailFields,
  queueFields,
}) {
  const request = commonFieldsSchema.extend(
    z.object(responseFields).partial().shape,
  );
  return {
    request,
    approval: request.extend(queueFields),
    detail: request.extend({
      events: z.array(eventSchema),
      actions: z.array(z.string()),
      canDecide: z.boolean(),
      payslipId: idField.nullable(),
      visibleLinkIds: z.array(idField),
      ...detailFields,
    }),
  };
}
