// The commands that create, edit and submit a request. Each needs the owner's
// lock, so that checks against their other requests cannot race.
import {isActionAvailable} from '@tallyday/domain/requests/lifecycle';
import {
  ConflictError,
  ForbiddenError,
  ValidationError,
} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {getVisibleEmployee} from '../access/policy.js';
import {findApprover, removeDraft} from './lifecycle.repository.js';
import {presentRequest} from './presentRequest.js';
import {
  loadOwnRequest,
  loadVisibleRequest,
  resolveOwnerId,
} from './requestAccess.js';
import {
  assertSameRequestBody,
  hashRequestBody,
  parseRequestInput,
} from './requestInput.js';
import {findRequestByKey} from './requests.repository.js';
import {loadSourceRequest, recordResubmission} from './resubmission.service.js';
import {applyAction, buildDecisionFields} from './transition.service.js';
import {refreshWarnings} from './warnings.service.js';

async function presentStoredRequest(context, stored) {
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

async function storeDraft(transaction, context, previous, input) {
  const fields = parseRequestInput(context, input, 'draft');
  if (fields.sourceRequestId) {
    await loadSourceRequest(transaction, context, {...previous, ...fields});
  }
  await applyAction(transaction, context, previous, 'edit', fields);
  return loadVisibleRequest(transaction, context, previous.id);
}

/**
 * Stores `previous` with `fields`, which include those of `findApprover`: as
 * pending if the caller is its owner, else as approved by the caller.
 */
export function submitRequest(transaction, context, previous, fields) {
  const {actor, now} = context;
  const changes = {
    ...fields,
    submittedAt: now,
    termsVersion: actor.termsVersion,
  };
  return previous.employeeId === actor.id
    ? applyAction(transaction, context, previous, 'submit', changes)
    : applyAction(transaction, context, previous, 'enterOnBehalf', {
        ...changes,
        ...buildDecisionFields(context),
      });
}

async function storeSubmission(transaction, context, previous, input) {
  const {prepareSubmission} = context.requestRegistry.getHandler(previous.type);
  const enteredFields = parseRequestInput(context, input, 'submission');
  const request = {...previous, ...enteredFields};
  if (request.sourceRequestId) {
    await recordResubmission(transaction, context, request);
  }
  const [approver, computedFields] = await Promise.all([
    findApprover(transaction, previous),
    prepareSubmission(transaction, context, request),
  ]);
  return submitRequest(transaction, context, previous, {
    ...enteredFields,
    ...computedFields,
    ...approver,
  });
}

/** Returns the empty draft of `owner`, not yet stored, that every request starts as. */
export function buildNewRequest(
  {actor, now},
  owner,
  {type, idempotencyKey, bodyHash},
) {
  return {
    id: createId(),
    companyId: actor.companyId,
    employeeId: owner.id,
    employeeName: owner.name,
    type,
    status: 'draft',
    version: 0,
    warnings: [],
    hasUnansweredQuestion: false,
    uploadIds: [],
    createdAt: now,
    idempotencyKey,
    bodyHash,
  };
}

async function loadOwner(context, body) {
  const {actor, requestRegistry} = context;
  const owner = await getVisibleEmployee(
    context,
    resolveOwnerId(context, body),
  );
  if (
    owner.id !== actor.id &&
    !requestRegistry.getHandler(body.type).allowsEntryOnBehalf
  ) {
    throw new ForbiddenError('People send this kind of request themselves.');
  }
  if (owner.id !== actor.id && body.isDraft) {
    throw new ValidationError({
      isDraft: 'You cannot save a draft for someone else.',
    });
  }
  return owner;
}

/** Returns `{record, isRepeat}`. */
export async function createRequest(transaction, context, body) {
  const {type, idempotencyKey} = body;
  const newRequest = buildNewRequest(context, await loadOwner(context, body), {
    type,
    idempotencyKey,
    bodyHash: idempotencyKey && hashRequestBody(context, body),
  });
  const stored =
    idempotencyKey &&
    (await findRequestByKey(transaction, context.requestRegistry, newRequest));
  if (stored) {
    assertSameRequestBody(context, stored, body);
    return {
      record: await presentStoredRequest(context, stored),
      isRepeat: true,
    };
  }
  const storeRequest = body.isDraft ? storeDraft : storeSubmission;
  const request = await storeRequest(transaction, context, newRequest, body);
  return {record: presentRequest(context, request), isRepeat: false};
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
