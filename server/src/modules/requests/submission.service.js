// The commands of a request's owner, up to `pending`. Each needs the owner's
// lock, so that checks against their other requests cannot race.
import {isActionAvailable} from '@tallyday/domain/requests/lifecycle';
import {ConflictError, ValidationError} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {findApprover, removeDraft} from './lifecycle.repository.js';
import {presentRequest} from './presentRequest.js';
import {loadOwnRequest, loadVisibleRequest} from './requestAccess.js';
import {
  assertSameRequestBody,
  hashRequestBody,
  parseRequestInput,
} from './requestInput.js';
import {findRequestByKey} from './requests.repository.js';
import {applyAction} from './transition.service.js';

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

async function storeDraft(transaction, context, previous, input) {
  await applyAction(
    transaction,
    context,
    previous,
    'edit',
    parseRequestInput(context, input, 'draft'),
  );
  return loadVisibleRequest(transaction, context, previous.id);
}

async function storeSubmission(transaction, context, previous, input) {
  const {prepareSubmission} = context.requestRegistry.getHandler(previous.type);
  const enteredFields = parseRequestInput(context, input, 'submission');
  const [approver, computedFields] = await Promise.all([
    findApprover(transaction, previous),
    prepareSubmission(transaction, context, {...previous, ...enteredFields}),
  ]);
  return applyAction(transaction, context, previous, 'submit', {
    ...enteredFields,
    ...computedFields,
    ...approver,
    submittedAt: context.now,
    termsVersion: context.actor.termsVersion,
  });
}

/** Returns the empty draft, not yet stored, that every request starts as. */
function buildNewRequest(context, body) {
  const {actor, now} = context;
  const {type, idempotencyKey} = body;
  return {
    id: createId(),
    companyId: actor.companyId,
    employeeId: actor.id,
    employeeName: actor.name,
    type,
    status: 'draft',
    version: 0,
    warnings: [],
    uploadIds: [],
    createdAt: now,
    idempotencyKey,
    bodyHash: idempotencyKey && hashRequestBody(context, body),
  };
}

/** Returns `{request, isRepeat}`. */
export async function createRequest(transaction, context, body) {
  const newRequest = buildNewRequest(context, body);
  const stored =
    body.idempotencyKey &&
    (await findRequestByKey(transaction, context.requestRegistry, newRequest));
  if (stored) {
    assertSameRequestBody(context, stored, body);
    return {request: presentRequest(context, stored), isRepeat: true};
  }
  const storeRequest = body.isDraft ? storeDraft : storeSubmission;
  const request = await storeRequest(transaction, context, newRequest, body);
  return {request: presentRequest(context, request), isRepeat: false};
}

/** A field that `changes` omits keeps its value, and null clears it. */
export async function editDraft(transaction, context, requestId, changes) {
  const draft = await loadDraft(transaction, context, requestId, 'edit');
  if (changes.type && changes.type !== draft.type) {
    throw new ValidationError({
      type: 'A draft keeps its type. Start a new request instead.',
    });
  }
  const input = {...presentRequest(context, draft), ...changes};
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
export async function submitDraft(transaction, context, requestId) {
  const stored = await loadOwnRequest(transaction, context, requestId);
  const response = presentRequest(context, stored);
  return isActionAvailable('submit', stored.status)
    ? presentRequest(
        context,
        await storeSubmission(transaction, context, stored, response),
      )
    : response;
}
