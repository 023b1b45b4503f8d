import {hasChangedSinceReview} from '@tallyday/domain/approvals/bulkApproval';
import {mapBatches} from '../../lib/bulkWork.js';
import {awaitStatements} from '../../lib/databaseQueries.js';
import {ApiError} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {runEmployeeCommand} from '../access/commands.js';
import {assertDecidable} from '../requests/decision.service.js';
import {presentRequest} from '../requests/presentRequest.js';
import {
  applyAction,
  buildDecisionFields,
} from '../requests/transition.service.js';
import {refreshWarnings} from '../requests/warnings.service.js';
import {findDecisionTargets} from './approvals.repository.js';
import {notifyOfBulkApproval} from './bulkNotification.service.js';

function getClientErrorCode(error) {
  if (error instanceof ApiError && error.statusCode < 500) {
    return error.code;
  }
  throw error;
}

const listIds = items => items.map(({id}) => id);
const indexById = requests =>
  new Map(requests.map(request => [request.id, request]));

/** Returns the outcome of an `item` that needs no write, or null if `request` is to be approved. */
function findFinalOutcome(actor, request, item) {
  // A call that is repeated after a lost response reports what the first one did.
  if (
    request?.status === 'approved' &&
    request.decidedById === actor.id &&
    request.version === item.version + 1
  ) {
    return 'approved';
  }
  try {
    assertDecidable(actor, request, 'approve', item.version);
  } catch (error) {
    return getClientErrorCode(error);
  }
  if (request.hasUnansweredQuestion) {
    return 'unanswered_question';
  }
  return hasChangedSinceReview(request, item) ? 'changed' : null;
}

/** Returns the outcome of each of `items`, which have one owner. Needs that owner's lock. */
async function approveBatch(transaction, context, items, bulkId) {
  const requests = await findDecisionTargets(
    transaction,
    context,
    listIds(items),
  );
  const requestsById = indexById(
    await refreshWarnings(context, requests, {shouldCache: false}),
  );
  const selectedRequests = new Set();
  const outcomes = [];
  for (const item of items) {
    const request = requestsById.get(item.id);
    const outcome = selectedRequests.has(request)
      ? 'already_decided'
      : findFinalOutcome(context.actor, request, item);
    if (outcome === null) {
      selectedRequests.add(request);
    }
    outcomes.push(outcome ?? 'approved');
  }
  const options = {changes: buildDecisionFields(context), isSilent: true};
  const approvedRequests = await mapBatches([...selectedRequests], batch =>
    awaitStatements(
      batch.map(request =>
        applyAction(transaction, context, request, 'approve', options),
      ),
    ),
  );
  if (approvedRequests.length > 0) {
    await notifyOfBulkApproval(transaction, context, approvedRequests, bulkId);
  }
  return outcomes;
}

/**
 * Splits `items` into one `{employeeId, items}` per owner, omitting unknown ids.
 * Approving a request that `needsReview` can be refused, or change the owner's
 * other requests, so it is a batch of its own, after the others.
 */
function listBatches(context, items, requestsById) {
  const batchesByOwner = new Map();
  const singleBatches = [];
  for (const item of items.filter(({id}) => requestsById.has(id))) {
    const request = presentRequest(context, requestsById.get(item.id));
    const {type, employeeId} = request;
    if (context.requestRegistry.getHandler(type).needsReview?.(request)) {
      singleBatches.push({employeeId, items: [item]});
    } else if (batchesByOwner.has(employeeId)) {
      batchesByOwner.get(employeeId).items.push(item);
    } else {
      batchesByOwner.set(employeeId, {employeeId, items: [item]});
    }
  }
  return [...batchesByOwner.values(), ...singleBatches];
}

/** Each batch has its own transaction, so one client error does not undo the others. */
export async function approveRequests(context, body) {
  const {items} = body;
  const bulkId = body.bulkId ?? createId();
  const requestsById = indexById(
    await findDecisionTargets(context.database, context, listIds(items)),
  );
  const outcomesByItem = new Map();
  for (const batch of listBatches(context, items, requestsById)) {
    const outcomes = await runEmployeeCommand(
      context,
      batch.employeeId,
      approveBatch,
      batch.items,
      bulkId,
    ).catch(error => batch.items.map(() => getClientErrorCode(error)));
    batch.items.forEach((item, index) =>
      outcomesByItem.set(item, outcomes[index]),
    );
  }
  return {
    results: items.map(item => ({
      id: item.id,
      outcome: outcomesByItem.get(item) ?? 'not_found',
    })),
  };
}
