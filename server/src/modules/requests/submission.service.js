// The owner's side of the lifecycle, up to `pending`. Every write holds the
// owner's lock, so checks against their other requests cannot race.
import {CATEGORY_MESSAGE} from '@tallyday/domain/claims/claim';
import {LEAVE_TYPE_MESSAGE} from '@tallyday/domain/leave/leave';
import {UNKNOWN_UPLOAD_MESSAGE} from '@tallyday/domain/uploads/upload';
import {
  ConflictError,
  mapConstraintErrors,
  ValidationError,
} from '../../lib/errors.js';
import {assertSameBody, hashBody} from '../../lib/idempotency.js';
import {createId} from '../../lib/ids.js';
import {runEmployeeTransaction} from '../../lib/locks.js';
import {
  removeDraft,
  saveDraft,
  saveSubmission,
} from './lifecycle.repository.js';
import {loadOwnRequest} from './requestAccess.js';
import {REQUEST_HANDLERS} from './requestHandlers.js';
import {buildSubmissionNotification} from './requestNotifications.js';
import {findRequest, findRequestByKey} from './requests.repository.js';
import {presentRequest} from './presentRequest.js';

const rethrowUnknownReference = mapConstraintErrors({
  request_leave_type_fkey: {leaveTypeId: LEAVE_TYPE_MESSAGE},
  request_category_fkey: {categoryId: CATEGORY_MESSAGE},
  request_attachment_upload_fkey: {attachments: UNKNOWN_UPLOAD_MESSAGE},
});

function runOwnerTransaction({database, actor}, callback) {
  return runEmployeeTransaction(
    database,
    actor.companyId,
    actor.id,
    callback,
  ).catch(rethrowUnknownReference);
}

function buildNextRevision({id, employeeId, type, version}) {
  return {id, employeeId, type, version: version + 1};
}

async function loadDraft(transaction, actor, requestId) {
  const request = await loadOwnRequest(transaction, actor, requestId);
  if (request.status !== 'draft') {
    throw new ConflictError(
      'not_draft',
      'This was already submitted, so it cannot be changed.',
    );
  }
  return request;
}

async function storeDraft(transaction, context, revision, input) {
  const {companyId} = context.actor;
  const handler = REQUEST_HANDLERS[revision.type];
  const fields = {
    ...revision,
    ...handler.prepareDraft(context, input),
    status: 'draft',
  };
  await saveDraft(transaction, companyId, fields);
  await handler.saveDetails?.(transaction, companyId, fields);
  return findRequest(transaction, companyId, revision.id);
}

/** Returns the fields that the submission set. */
async function storeSubmission(transaction, context, revision, input) {
  const {actor, now} = context;
  const handler = REQUEST_HANDLERS[revision.type];
  const fields = {
    employeeName: actor.name,
    status: 'pending',
    submittedAt: now,
    ...revision,
    ...(await handler.prepareSubmission(transaction, context, input)),
  };
  const approver = await saveSubmission(transaction, actor.companyId, fields, {
    now,
    notification: buildSubmissionNotification(fields, actor),
  });
  await handler.saveDetails?.(transaction, actor.companyId, fields);
  return Object.assign(fields, approver);
}

/** Hashes the entered fields only. A malformed body matches no stored one. */
function hashRequestBody(context, body) {
  const {type, isDraft} = body;
  try {
    const fields = REQUEST_HANDLERS[type].prepareDraft(context, body);
    return hashBody({type, isDraft, ...fields});
  } catch (error) {
    if (error instanceof ValidationError) {
      return hashBody({});
    }
    throw error;
  }
}

/**
 * Returns `{request, isRepeat}`. A repeat fails either a rule or the unique key,
 * so the key is looked up only then, and a first attempt saves that read.
 */
export async function createRequest(context, body) {
  const {database, actor, zone, now} = context;
  const {type, isDraft, idempotencyKey} = body;
  const revision = {
    id: createId(),
    employeeId: actor.id,
    type,
    version: 1,
    companyId: actor.companyId,
    createdAt: now,
    idempotencyKey,
    bodyHash: idempotencyKey && hashRequestBody(context, body),
  };
  const storeRequest = isDraft ? storeDraft : storeSubmission;
  try {
    const fields = await runOwnerTransaction(context, transaction =>
      storeRequest(transaction, context, revision, body),
    );
    return {
      request: presentRequest(fields, zone),
      isRepeat: false,
    };
  } catch (error) {
    const mayBeRepeat =
      idempotencyKey &&
      (error instanceof ValidationError ||
        error.constraint === 'request_idempotency_key');
    const stored =
      mayBeRepeat &&
      (await findRequestByKey(database, actor.companyId, revision));
    if (!stored) {
      throw error;
    }
    assertSameBody(stored.bodyHash, revision.bodyHash);
    return {request: presentRequest(stored, zone), isRepeat: true};
  }
}

/** A field that `changes` omits keeps its value, and null clears it. */
export function editDraft(context, requestId, changes) {
  const {actor, zone} = context;
  return runOwnerTransaction(context, async transaction => {
    const draft = await loadDraft(transaction, actor, requestId);
    if (changes.type && changes.type !== draft.type) {
      throw new ValidationError({
        type: 'A draft keeps its type. Start a new request instead.',
      });
    }
    const input = {...presentRequest(draft, zone), ...changes};
    return presentRequest(
      await storeDraft(transaction, context, buildNextRevision(draft), input),
      zone,
    );
  });
}

export function deleteDraft(context, requestId) {
  return runOwnerTransaction(context, async transaction => {
    await loadDraft(transaction, context.actor, requestId);
    await removeDraft(transaction, context.actor.companyId, requestId);
  });
}

/** A request that is already submitted is returned unchanged. */
export function submitDraft(context, requestId) {
  const {actor, zone} = context;
  return runOwnerTransaction(context, async transaction => {
    const stored = await loadOwnRequest(transaction, actor, requestId);
    const request = presentRequest(stored, zone);
    if (request.status !== 'draft') {
      return request;
    }
    const revision = buildNextRevision(stored);
    const fields = await storeSubmission(
      transaction,
      context,
      revision,
      request,
    );
    return presentRequest({...stored, ...fields}, zone);
  });
}
