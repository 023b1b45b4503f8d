import {z} from 'zod';
import {optionalNoteSchema} from '../common/validation.js';
import {getRequestType} from './requestTypes.js';

export const SUBMITTED_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'withdrawn',
  'cancelled',
];
export const REQUEST_STATUSES = ['draft', ...SUBMITTED_STATUSES];
export const MAX_BULK_APPROVAL_COUNT = 100;

/**
 * Each action on a request: the `role` that may take it, the statuses that it
 * starts `from`, the status that it leads `to`, if it changes the request, and
 * the kind of timeline `event` that it appends, if any. An action without a
 * `role` is the result of another, and `descriptorProperty` limits one to the
 * types that have it.
 */
export const TRANSITIONS = {
  edit: {role: 'owner', from: ['draft'], to: 'draft'},
  delete: {role: 'owner', from: ['draft']},
  submit: {role: 'owner', from: ['draft'], to: 'pending', event: 'submitted'},
  withdraw: {
    role: 'owner',
    from: ['pending'],
    to: 'withdrawn',
    event: 'withdrawn',
  },
  resubmit: {
    role: 'owner',
    from: ['rejected', 'withdrawn'],
    descriptorProperty: 'getSchemas',
  },
  approve: {
    role: 'decider',
    from: ['pending'],
    to: 'approved',
    event: 'approved',
  },
  reject: {
    role: 'decider',
    from: ['pending'],
    to: 'rejected',
    event: 'rejected',
  },
  // Creates a cancellation, whose approval is this request's `revoke`.
  cancel: {
    role: 'canceller',
    from: ['approved'],
    descriptorProperty: 'cancellation',
  },
  revoke: {from: ['approved'], to: 'cancelled', event: 'cancelled'},
  // Someone else enters the request for its owner.
  enterOnBehalf: {from: ['draft'], to: 'approved', event: 'granted'},
  // Another request has left this one nothing to do.
  supersede: {from: ['pending'], to: 'withdrawn', event: 'superseded'},
};

export function isActionAvailable(action, status) {
  return TRANSITIONS[action].from.includes(status);
}

/** `roles` maps each role of `TRANSITIONS` to whether the caller has it. */
export function listActions(status, roles, type) {
  return Object.keys(TRANSITIONS).filter(action => {
    const {role, descriptorProperty = 'type'} = TRANSITIONS[action];
    return (
      roles[role] &&
      isActionAvailable(action, status) &&
      descriptorProperty in getRequestType(type)
    );
  });
}

/**
 * Returns the status of a stored request or a response. An approved one can be
 * `shortened`, or `paid` by a locked pay run. A deduction is not a payment.
 */
export function getDisplayStatus(request) {
  const {type, isCancelled, cancelledRanges, payRunId} = request;
  const status = isCancelled ? 'cancelled' : request.status;
  if (status !== 'approved') {
    return status;
  }
  if (cancelledRanges) {
    return 'shortened';
  }
  return payRunId && !getRequestType(type)?.pay?.isDeduction ? 'paid' : status;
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
