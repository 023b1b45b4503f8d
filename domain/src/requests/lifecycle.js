import {z} from 'zod';
import {
  createOptionalTextSchema,
  flagSchema,
  MAX_NOTE_LENGTH,
} from '../common/validation.js';

export const REQUEST_TYPES = ['mileage', 'leave', 'claim', 'overtime'];
export const SUBMITTED_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'withdrawn',
];
export const REQUEST_STATUSES = ['draft', ...SUBMITTED_STATUSES];
export const MAX_BULK_APPROVAL_COUNT = 100;

/** Returns `status`, or `paid` once a locked pay run pays it. Leave is deducted, not paid. */
export function getDisplayStatus({type, status, payRunId}) {
  return payRunId && type !== 'leave' ? 'paid' : status;
}

/** The approver decides a pending request; so may HR, unless it is their own. */
export function canDecideRequest(actor, {status, employeeId, approverId}) {
  return (
    status === 'pending' &&
    (approverId === actor.id ||
      (actor.role === 'hr' && employeeId !== actor.id))
  );
}

/** Like `schema`, but a missing value parses to null. */
export function createOptionalSchema(schema) {
  return schema.nullable().default(null);
}

export const optionalFlagSchema = flagSchema.nullish().transform(Boolean);

export const optionalNoteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

/** Adds `errors`, a map of field names to messages, to a zod `context`. */
export function addFieldIssues(context, errors) {
  for (const [field, message] of Object.entries(errors ?? {})) {
    context.addIssue({code: 'custom', path: [field], message});
  }
}

/**
 * Runs `findErrors(value)` on each value that `schema` accepts. A transform
 * reuses the compiled parser of `schema`, which a refinement would rebuild.
 */
export function addRules(schema, findErrors) {
  return schema.transform((value, context) => {
    addFieldIssues(context, findErrors(value));
    return value;
  });
}

export function findFutureDateError(date, today) {
  return date > today ? {date: 'Choose today or an earlier date.'} : null;
}

const VERSION_MESSAGE = 'Send the version of the request that you reviewed.';

export const versionSchema = z.int(VERSION_MESSAGE).min(0, VERSION_MESSAGE);

export const decisionSchema = z
  .object({
    version: versionSchema,
    decision: z.enum(['approve', 'reject'], 'Choose approve or reject.'),
    comment: optionalNoteSchema,
  })
  .refine(({decision, comment}) => decision === 'approve' || comment !== null, {
    path: ['comment'],
    error: 'Say why you are rejecting this.',
  });
