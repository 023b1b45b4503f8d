// The commands that edit and submit a request. Each needs the owner's lock,
// so that checks against their other requests cannot race.
import {mergeObjects} from '@tallyday/domain/common/collections';
import {isActionAvailable} from '@tallyday/domain/requests/lifecycle';
import {ConflictError, ValidationError} from '../../lib/errors.js';
import {findApprover, removeDraft} from './lifecycle.repository.js';
import {presentRequest} from './presentRequest.js';
import {loadOwnRequest, loadVisibleRequest} from './requestAccess.js';
import {parseRequestInput} from './requestInput.js';
import {loadSourceRequest, recordResubmission} from './resubmission.service.js';
import {applyAction, buildDecisionFields} from './transition.service.js';
import {refreshWarnings} from './warnings.service.js';

export async function presentStoredRequest(context, stored) {
  const [request] = await refreshWarnings(context, [stored]);
  return presentRequest(context, request);
}

async function loadDraft(transaction, context, requestId, action) {
  const request = await loadOwnRequest(transaction, context, requestId);
  if (!isActionAvailable(action, request.status)) {
    throw new ConflictError(
      'not_draft',
      'This was already submitted, so it cannot be changed.',
    );
  }
  return request;
}

export async function storeDraft(transaction, context, previous, input) {
  const fields = parseRequestInput(context, input, 'draft');
  if (fields.sourceRequestId) {
    await loadSourceRequest(transaction, context, {...previous, ...fields});
  }
  await applyAction(transaction, context, previous, 'edit', {changes: fields});
  return loadVisibleRequest(transaction, context, previous.id);
}

/**
 * Stores `previous` with `fields`, which include those of `findApprover`: as
 * pending if the caller is its owner, else as approved by the caller.
 */
export function submitRequest(transaction, context, previous, fields) {
  const {actor, now} = context;
  const changes = mergeObjects(fields, {
    submittedAt: now,
    termsVersion: actor.termsVersion,
  });
  return previous.employeeId === actor.id
    ? applyAction(transaction, context, previous, 'submit', {changes})
    : applyAction(transaction, context, previous, 'enterOnBehalf', {
        changes: {...changes, ...buildDecisionFields(context)},
      });
}

export async function storeSubmission(transaction, context, previous, input) {
  const {prepareSubmission} = context.requestRegistry.getHandler(previous.type);
  const enteredFields = parseRequestInput(context, input, 'submission');
  const request = mergeObjects(previous, enteredFields);
  if (request.sourceRequestId) {
    await recordResubmission(transaction, context, request);
  }
  const [approver, computedFields] = await Promise.all([
    findApprover(transaction, previous),
    prepareSubmission(transaction, context, request),
  ]);
  const fields = mergeObjects(enteredFields, computedFields, approver);
  return submitRequest(transaction, context, previous, fields);
}

/** A field that `changes` omits keeps its value, and null clears it. */
function mergeDraftChanges(context, draft, changes) {
  if (changes.type && changes.type !== draft.type) {
    throw new ValidationError({
      type: 'A draft keeps its type. Start a new request instead.',
    });
  }
  const {expandDraftChanges} = context.requestRegistry.getHandler(draft.type);
  return {
    ...presentRequest(context, draft),
    ...(expandDraftChanges?.(changes) ?? changes),
  };
}

export async function editDraft(transaction, context, requestId, changes) {
  const draft = await loadDraft(transaction, context, requestId, 'edit');
  const input = mergeDraftChanges(context, draft, changes);
  return presentRequest(
    context,
    await storeDraft(transaction, context, draft, input),
  );
}

export async function deleteDraft(transaction, context, requestId) {
  await removeDraft(
    transaction,
    await loadDraft(transaction, context, requestId, 'delete'),
  );
}

/** A request that is already submitted is returned unchanged. */
export async function submitDraft(transaction, context, requestId, changes) {
  const stored = await loadOwnRequest(transaction, context, requestId);
  if (!isActionAvailable('submit', stored.status)) {
    return presentStoredRequest(context, stored);
  }
  const input = mergeDraftChanges(context, stored, changes);
  // The edit is a version of its own, as with PATCH. A refusal rolls it back.
  const draft =
    Object.keys(changes).length > 0
      ? await storeDraft(transaction, context, stored, input)
      : stored;
  return presentRequest(
    context,
    await storeSubmission(transaction, context, draft, input),
  );
}
