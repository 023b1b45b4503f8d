import {
  areRangesOverlapping,
  findRangeErrors,
  getRequestRange,
  listRemainingDates,
  resolveRange,
} from '@tallyday/domain/cancellation/cancellation';
import {
  assertNoFieldErrors,
  ConflictError,
  ForbiddenError,
  ValidationError,
} from '../../lib/errors.js';
import {assertSameBody, hashBody} from '../../lib/idempotency.js';
import {getRequestRoles, listRequestActions} from '../access/policy.js';
import {buildNewRequest} from '../requests/creation.service.js';
import {findApprover} from '../requests/lifecycle.repository.js';
import {presentRequest} from '../requests/presentRequest.js';
import {loadVisibleRequest} from '../requests/requestAccess.js';
import {findRequestByKey} from '../requests/requests.repository.js';
import {submitRequest} from '../requests/submission.service.js';
import {findPendingCancellations} from './cancellation.repository.js';
import {loadCancelledPart} from './cancellationPart.js';

export function assertCanceller(actor, target) {
  if (!getRequestRoles(actor, target).canceller) {
    throw new ForbiddenError(
      `Only ${target.employeeName}, their supervisor or HR can cancel this.`,
    );
  }
}

function assertCancellable({actor}, target, range) {
  if (target.status === 'cancelled') {
    throw new ConflictError('already_cancelled', 'This is already cancelled.');
  }
  if (!listRequestActions(actor, target).includes('cancel')) {
    throw new ConflictError(
      'not_cancellable',
      target.status === 'approved'
        ? 'This kind of request cannot be cancelled.'
        : 'Only an approved request can be cancelled.',
    );
  }
  assertNoFieldErrors(findRangeErrors(target, range));
  if (listRemainingDates(target, range).length === 0) {
    throw new ConflictError(
      'already_cancelled',
      'These dates are already cancelled.',
    );
  }
}

// Someone else's cancellation is approved at once, and supersedes the pending one.
async function assertNotRequested(transaction, context, target, range) {
  const pending = (
    await findPendingCancellations(transaction, context, [target.id])
  ).find(cancellation =>
    areRangesOverlapping(getRequestRange(cancellation), range),
  );
  if (pending && target.employeeId === context.actor.id) {
    throw new ConflictError(
      'cancellation_pending',
      `You already asked to cancel this. It is waiting for ${pending.approverName}.`,
    );
  }
}

/** Returns the fields of a new cancellation of `target`, or throws a 409 or a 422. */
export async function prepareCancellation(transaction, context, target, input) {
  const range = resolveRange(target, input);
  assertCancellable(context, target, range);
  const [{isWhole, days, targetSummary}, approver] = await Promise.all([
    loadCancelledPart(transaction, context, target, range),
    findApprover(transaction, target),
    assertNotRequested(transaction, context, target, range),
  ]);
  if (days === 0 && !isWhole) {
    throw new ValidationError({
      startDate:
        'These dates take no days from this request. Choose a working day.',
    });
  }
  return {
    targetRequestId: target.id,
    targetType: target.type,
    targetSummary,
    date: range.startDate,
    endDate: range.endDate,
    days,
    reason: input.reason,
    ...approver,
  };
}

/** Returns `{record, isRepeat}`. Needs the lock of the target's owner. */
export async function createCancellation(transaction, context, targetId, body) {
  const {requestRegistry, actor} = context;
  const {idempotencyKey} = body;
  const target = await loadVisibleRequest(transaction, context, targetId);
  assertCanceller(actor, target);
  const draft = buildNewRequest(
    context,
    {id: target.employeeId, name: target.employeeName},
    {
      type: 'cancellation',
      idempotencyKey,
      bodyHash:
        idempotencyKey && hashBody({...body, targetId, actorId: actor.id}),
    },
  );
  const stored =
    idempotencyKey &&
    (await findRequestByKey(transaction, requestRegistry, draft));
  if (stored) {
    assertSameBody(stored.bodyHash, draft.bodyHash);
    return {record: presentRequest(context, stored), isRepeat: true};
  }
  const fields = await prepareCancellation(transaction, context, target, body);
  const cancellation = await submitRequest(transaction, context, draft, fields);
  return {record: presentRequest(context, cancellation), isRepeat: false};
}
