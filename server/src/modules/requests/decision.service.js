// The lifecycle from `pending` to a final status. Each change is conditional on
// the version that was read, so of concurrent calls exactly one succeeds. The
// others read again and report what they find.
import {canDecideRequest} from '@tallyday/domain/requests/lifecycle';
import {ApiError, ConflictError, ForbiddenError} from '../../lib/errors.js';
import {saveOutcome} from './lifecycle.repository.js';
import {loadOwnRequest, loadVisibleRequest} from './requestAccess.js';
import {REQUEST_HANDLERS} from './requestHandlers.js';
import {buildDecisionNotification} from './requestNotifications.js';
import {presentRequest} from './presentRequest.js';

const STATUS_BY_DECISION = {approve: 'approved', reject: 'rejected'};

function assertPending({status, version, decidedByName}, expectedVersion) {
  if (status !== 'pending' || version !== expectedVersion) {
    throw new ConflictError('already_decided', 'already decided', {
      status,
      decidedByName,
    });
  }
}

/** Applies `outcome` to `request`. Returns the response, or null if the row changed since its read. */
async function closeRequest(context, request, outcome) {
  const {database, actor, zone, now} = context;
  Object.assign(request, outcome, {version: request.version + 1});
  const {applyDecision} = REQUEST_HANDLERS[request.type];
  const transition = {
    now,
    notification:
      request.decidedById && buildDecisionNotification(request, actor),
  };
  async function storeOutcome(connection) {
    if (
      !(await saveOutcome(connection, actor.companyId, request, transition))
    ) {
      return null;
    }
    await applyDecision?.(connection, actor.companyId, request);
    return presentRequest(request, zone);
  }
  return applyDecision
    ? database.runTransaction(storeOutcome)
    : storeOutcome(database);
}

export async function decideRequest(context, requestId, input) {
  const {database, actor, now} = context;
  const request = await loadVisibleRequest(database, actor, requestId);
  if (request.status === 'pending' && !canDecideRequest(actor, request)) {
    throw new ForbiddenError(`This is for ${request.approverName} to decide.`);
  }
  assertPending(request, input.version);
  const decidedRequest = await closeRequest(context, request, {
    status: STATUS_BY_DECISION[input.decision],
    comment: input.comment,
    decidedById: actor.id,
    decidedByName: actor.name,
    decidedAt: now,
  });
  return decidedRequest ?? decideRequest(context, requestId, input);
}

export async function withdrawRequest(context, requestId) {
  const {database, actor} = context;
  const request = await loadOwnRequest(database, actor, requestId);
  assertPending(request, request.version);
  return (
    (await closeRequest(context, request, {
      status: 'withdrawn',
      withdrawnAt: context.now,
    })) ?? withdrawRequest(context, requestId)
  );
}

function getClientErrorCode(error) {
  if (error instanceof ApiError && error.statusCode < 500) {
    return error.code;
  }
  throw error;
}

/** Each item commits alone, so one refusal does not undo the others. */
export async function approveRequests(context, items) {
  const results = [];
  for (const {id, version} of items) {
    const outcome = await decideRequest(context, id, {
      version,
      decision: 'approve',
      comment: null,
    }).then(request => request.status, getClientErrorCode);
    results.push({id, outcome});
  }
  return {results};
}
