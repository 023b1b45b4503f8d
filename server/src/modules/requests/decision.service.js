// The commands from `pending` to a final status. Each needs the owner's lock, so
// of concurrent calls exactly one succeeds.
import {isActionAvailable} from '@tallyday/domain/requests/lifecycle';
import {ConflictError, ForbiddenError, requireFound} from '../../lib/errors.js';
import {getRequestRoles} from '../access/policy.js';
import {presentRequest} from './presentRequest.js';
import {loadOwnRequest} from './requestAccess.js';
import {findDecisionTarget} from './requests.repository.js';
import {applyAction, buildDecisionFields} from './transition.service.js';

function assertUndecided(
  {status, version, decidedByName},
  action,
  expectedVersion = version,
) {
  if (!isActionAvailable(action, status) || version !== expectedVersion) {
    throw new ConflictError('already_decided', 'already decided', {
      status,
      decidedByName,
    });
  }
}

/** Throws a 404, 403 or 409 unless `actor` can decide `request`, a result of `findDecisionTarget`. */
export function assertDecidable(actor, request, decision, version) {
  requireFound(request);
  if (
    isActionAvailable(decision, request.status) &&
    !getRequestRoles(actor, request).decider
  ) {
    throw new ForbiddenError(`This is for ${request.approverName} to decide.`);
  }
  assertUndecided(request, decision, version);
}

export async function decideRequest(
  transaction,
  context,
  requestId,
  {decision, version, comment},
) {
  const request = await findDecisionTarget(transaction, context, requestId);
  assertDecidable(context.actor, request, decision, version);
  const decidedRequest = await applyAction(
    transaction,
    context,
    request,
    decision,
    {changes: {comment, ...buildDecisionFields(context)}},
  );
  return presentRequest(context, decidedRequest);
}

export async function withdrawRequest(transaction, context, requestId) {
  const request = await loadOwnRequest(transaction, context, requestId);
  assertUndecided(request, 'withdraw');
  return presentRequest(
    context,
    await applyAction(transaction, context, request, 'withdraw'),
  );
}
