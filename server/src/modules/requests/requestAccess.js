import {ForbiddenError, requireFound} from '../../lib/errors.js';
import {runEmployeeCommand} from '../access/commands.js';
import {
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
