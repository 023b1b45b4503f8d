import {ForbiddenError, NotFoundError} from '../../lib/errors.js';
import {
  canViewRequest,
  getTeamSupervisorId,
  getVisibleEmployee,
} from '../access/visibility.js';
import {findRequest} from './requests.repository.js';

export async function loadVisibleRequest(database, actor, requestId) {
  const request = await findRequest(database, actor.companyId, requestId);
  if (!request || !canViewRequest(actor, request)) {
    throw new NotFoundError();
  }
  return request;
}

export async function loadOwnRequest(database, actor, requestId) {
  const request = await loadVisibleRequest(database, actor, requestId);
  if (request.employeeId !== actor.id) {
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
