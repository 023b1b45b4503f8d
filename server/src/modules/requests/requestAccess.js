import {ForbiddenError, requireFound} from '../../lib/errors.js';
import {runEmployeeCommand} from '../access/commands.js';
import {
  assertAdministrator,
  getRequestRoles,
  getTeamSupervisorId,
  getVisibleEmployee,
} from '../access/policy.js';
import {
  findVisibleRequest,
  selectRequestOwnerId,
} from './requests.repository.js';

/** Runs `command(transaction, context, requestId, ...commandArguments)` under the lock of the request's owner. */
export function runRequestCommand(
  context,
  requestId,
  command,
  ...commandArguments
) {
  const ownerId = selectRequestOwnerId(context.actor.companyId, requestId);
  return runEmployeeCommand(
    context,
    ownerId,
    command,
    requestId,
    ...commandArguments,
  );
}

export async function loadVisibleRequest(database, context, requestId) {
  return requireFound(await findVisibleRequest(database, context, requestId));
}

export async function loadOwnRequest(database, context, requestId) {
  const request = await loadVisibleRequest(database, context, requestId);
  if (!getRequestRoles(context.actor, request).owner) {
    throw new ForbiddenError('Only the person who sent this can change it.');
  }
  return request;
}

/** Returns whose request a new one is. Throws a 403 if anyone but HR names another person. */
export function resolveOwnerId({actor}, {employeeId}) {
  const ownerId = employeeId ?? actor.id;
  if (ownerId !== actor.id) {
    assertAdministrator(actor);
  }
  return ownerId;
}

/**
 * Returns whose requests `findRequests` reads: `{employeeId}`, or for a team
 * `{supervisorId}`. An `employeeId` narrows a team to that person.
 */
export async function resolveOwnerFilter(context, {scope, employeeId}) {
  if (scope === 'team' && !employeeId) {
    return {supervisorId: await getTeamSupervisorId(context)};
  }
  return {employeeId: (await getVisibleEmployee(context, employeeId)).id};
}
