import {isActionAvailable} from '@tallyday/domain/requests/lifecycle';
import {ConflictError, ValidationError} from '../../lib/errors.js';
import {insertRequestEvents} from './events.repository.js';
import {findVisibleRequest} from './requests.repository.js';

/** Returns the request that `request` resubmits, or throws a 422. */
export async function loadSourceRequest(transaction, context, request) {
  const {sourceRequestId, employeeId, type} = request;
  const source = await findVisibleRequest(
    transaction,
    context,
    sourceRequestId,
  );
  if (
    source?.employeeId !== employeeId ||
    source.type !== type ||
    !isActionAvailable('resubmit', source.status)
  ) {
    throw new ValidationError({
      sourceRequestId:
        'Only your own rejected or withdrawn request of this kind can be resubmitted.',
    });
  }
  return source;
}

/** Links the source of `request`, which is about to be submitted, or throws a 409. Needs the owner's lock. */
export async function recordResubmission(transaction, context, request) {
  const {id, status, resubmissionId} = await loadSourceRequest(
    transaction,
    context,
    request,
  );
  if (resubmissionId) {
    throw new ConflictError(
      'already_resubmitted',
      'You already resubmitted this request. It is in My requests.',
      {resubmissionId},
    );
  }
  await insertRequestEvents(transaction, context, [
    {
      requestId: id,
      kind: 'resubmitted',
      status,
      details: {resubmissionId: request.id},
    },
  ]);
}

/** Returns those of the source and the resubmission of `request` that the caller may open. */
export async function listVisibleLinkIds(context, request) {
  const linkedRequests = await Promise.all(
    [request.sourceRequestId, request.resubmissionId].map(
      id => id && findVisibleRequest(context.database, context, id),
    ),
  );
  return linkedRequests.flatMap(linked => linked?.id ?? []);
}
