// The warnings of a pending request are computed when it is read, and cached in its
// row until a revision of its owner changes or `warnings_expire_at` passes.
//
// A handler lists its `warningChecks`. Each has:
// - `columns`: SQL for the `subject` request, its `employee` and its `company`.
// - `listWarnings(input, context)`: `input` has the request's `id` and `date`, and
//   the columns. Falsy items are ignored, and one that has a `startTimestamp`
//   applies from then.
//
// A column may read the owner's requests, leave, punches and `employee` row, the
// company's settings and its holidays. Any other source must invalidate warnings.
import {splitIntoBatches} from '@tallyday/domain/common/collections';
import {ServiceUnavailableError} from '../../lib/errors.js';
import {
  findWarningInputs,
  invalidateWarnings,
  saveWarnings,
} from './warnings.repository.js';

// Bounds the duration of one statement.
const BATCH_SIZE = 500;

function evaluateChecks(context, {warningChecks}, input) {
  const warnings = [];
  let expiresAt = null;
  const candidates = warningChecks
    .flatMap(check => check.listWarnings(input, context))
    .filter(Boolean);
  for (const {startTimestamp = 0, ...warning} of candidates) {
    if (startTimestamp <= context.now) {
      warnings.push(warning);
    } else {
      expiresAt = Math.min(expiresAt ?? Infinity, startTimestamp);
    }
  }
  return {id: input.id, revision: input.revision, warnings, expiresAt};
}

/** Runs one statement for each type among `requests`. */
async function evaluateRequests(database, context, requests) {
  const {requestRegistry, actor} = context;
  const results = [];
  for (const type of new Set(requests.map(request => request.type))) {
    const handler = requestRegistry.getHandler(type);
    const inputs = await findWarningInputs(
      database,
      actor.companyId,
      handler,
      requests.filter(request => request.type === type).map(({id}) => id),
    );
    results.push(
      ...inputs.map(input => evaluateChecks(context, handler, input)),
    );
  }
  return results;
}

function hasStaleWarnings({now}, {warningsExpireAt}) {
  return warningsExpireAt !== null && warningsExpireAt <= now;
}

/** Computes the warnings of one stored `request`, without caching them. */
export async function computeWarnings(transaction, context, request) {
  const [{warnings}] = await evaluateRequests(transaction, context, [request]);
  return warnings;
}

/** `computeWarnings`, unless the cached warnings of `request` are valid. */
export async function loadWarnings(transaction, context, request) {
  return hasStaleWarnings(context, request)
    ? computeWarnings(transaction, context, request)
    : request.warnings;
}

// A database that is read-only or full still serves reads; their warnings stay stale.
function ignoreUnavailableError(error) {
  if (!(error instanceof ServiceUnavailableError)) {
    throw error;
  }
}

/**
 * Returns `requests` with their current `warnings`. Each needs its `id`, `type`,
 * `warnings` and `WARNING_EXPIRY_COLUMN`. If none is stale, no query runs. A command
 * that writes disables `shouldCache`: an ignored error would abort its transaction.
 */
export async function refreshWarnings(
  context,
  requests,
  {shouldCache = true} = {},
) {
  const {database, actor} = context;
  const staleRequests = requests.filter(request =>
    hasStaleWarnings(context, request),
  );
  const fieldsById = new Map();
  for (const batch of splitIntoBatches(staleRequests, BATCH_SIZE)) {
    const results = await evaluateRequests(database, context, batch);
    if (shouldCache) {
      await saveWarnings(database, actor.companyId, results).catch(
        ignoreUnavailableError,
      );
    }
    for (const {id, warnings, expiresAt} of results) {
      fieldsById.set(id, {warnings, warningsExpireAt: expiresAt});
    }
  }
  return requests.map(request =>
    fieldsById.has(request.id)
      ? {...request, ...fieldsById.get(request.id)}
      : request,
  );
}

export function invalidateCompanyWarnings(transaction, {actor}) {
  return invalidateWarnings(transaction, actor.companyId);
}

export async function invalidatePeopleWarnings(transaction, {actor}, changes) {
  const employeeIds = changes.flatMap(({previous}) => previous?.id ?? []);
  if (employeeIds.length > 0) {
    await invalidateWarnings(transaction, actor.companyId, employeeIds);
  }
}
