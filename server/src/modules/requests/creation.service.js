import {ForbiddenError, ValidationError} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {runEmployeeCommand} from '../access/commands.js';
import {getVisibleEmployee} from '../access/policy.js';
import {presentRequest} from './presentRequest.js';
import {resolveOwnerId} from './requestAccess.js';
import {assertSameRequestBody, hashRequestBody} from './requestInput.js';
import {findRequestByKey} from './requests.repository.js';
import {
  presentStoredRequest,
  storeDraft,
  storeSubmission,
} from './submission.service.js';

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

/** A command; needs the owner's lock. */
async function createRequest(transaction, context, body) {
  const {type, idempotencyKey} = body;
  const newRequest = buildNewRequest(context, await loadOwner(context, body), {
    type,
    idempotencyKey,
    bodyHash: idempotencyKey && hashRequestBody(context, body),
  });
  const storeRequest = body.isDraft ? storeDraft : storeSubmission;
  return presentRequest(
    context,
    await storeRequest(transaction, context, newRequest, body),
  );
}

// A repeat violates the unique key, unless a rule refuses it first.
function canResultFromRepeat(error) {
  return (
    error.constraint === 'request_idempotency_key' ||
    [404, 409, 422].includes(error.statusCode)
  );
}

async function findRepeatedRequest(context, body) {
  const {database, requestRegistry, actor} = context;
  return findRequestByKey(database, requestRegistry, {
    companyId: actor.companyId,
    employeeId: (await loadOwner(context, body)).id,
    idempotencyKey: body.idempotencyKey,
  });
}

/** Returns `{record, isRepeat}`. Most idempotency keys are new, so one is looked up only after a failure. */
export async function addRequest(context, body) {
  const ownerId = resolveOwnerId(context, body);
  try {
    return {
      record: await runEmployeeCommand(context, ownerId, createRequest, body),
      isRepeat: false,
    };
  } catch (error) {
    const stored =
      body.idempotencyKey &&
      canResultFromRepeat(error) &&
      (await findRepeatedRequest(context, body));
    if (!stored) {
      throw error;
    }
    assertSameRequestBody(context, stored, body);
    return {
      record: await presentStoredRequest(context, stored),
      isRepeat: true,
    };
  }
}
