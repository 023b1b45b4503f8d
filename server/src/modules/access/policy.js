// Who may see and do what within one company; repositories filter by company.
// The rules for requests, which queries need, are in requestPolicy.repository.js.
import {isDelegationCurrent} from '@tallyday/domain/delegation/delegation';
import {listActions} from '@tallyday/domain/requests/lifecycle';
import {ForbiddenError, NotFoundError} from '../../lib/errors.js';
import {findEmployeeIdentity, hasReports} from './access.repository.js';

export function isAdministrator(actor) {
  return actor.role === 'hr';
}

export function assertAdministrator(actor) {
  if (!isAdministrator(actor)) {
    throw new ForbiddenError('Only HR administrators can do this.');
  }
}

/** Returns the ids of the approvers whose queues the caller decides today. */
export function listDelegatorIds({actor, today}) {
  return actor.receivedDelegations
    .filter(delegation => isDelegationCurrent(delegation, today))
    .map(({employeeId}) => employeeId);
}

/** Returns the areas of the app that the caller may open. `person` is their row of `findPerson`. */
export function listPermissions(context, person) {
  const hasTeam = person.isSupervisor || isAdministrator(person);
  const permissions = {
    decideRequests: hasTeam || listDelegatorIds(context).length > 0,
    delegateApprovals: hasTeam,
    viewTeam: hasTeam,
    administer: isAdministrator(person),
  };
  return Object.keys(permissions).filter(name => permissions[name]);
}

/** Attendance and leave balances: the employee, their supervisor and HR. */
export function canViewEmployee(actor, {id, supervisorId}) {
  return id === actor.id || supervisorId === actor.id || isAdministrator(actor);
}

/** Applies to an employee whom `actor` may view. */
export function canCorrectPunches(actor, {id, approverId}) {
  return id !== actor.id || approverId === actor.id;
}

/** A pay line is a payslip once published. A supervisor never sees one. */
export function canViewPayslip(actor, {employeeId, publishedAt}) {
  return publishedAt !== null && canViewPay(actor, employeeId);
}

/** Having decided a request gives no access to its owner's other records. */
export function canViewRequestOwner(actor, {employeeId, supervisorId}) {
  return canViewEmployee(actor, {id: employeeId, supervisorId});
}

/** The punches of a request's own date, which a delegate sees until the request is decided. */
export function canViewRequestDay(actor, request) {
  return (
    canViewRequestOwner(actor, request) ||
    (request.isDecider && request.status === 'pending')
  );
}

/** `canViewRequestOwner` for a pending request, whose approver is the owner's supervisor or HR. */
export function canViewQueuedOwner(actor, {employeeId, approverId}) {
  return canViewEmployee(actor, {id: employeeId, supervisorId: approverId});
}

/** Returns the roles of `TRANSITIONS` that `actor` has on a row of `findVisibleRequest`. */
export function getRequestRoles(actor, request) {
  return {
    owner: request.employeeId === actor.id,
    decider: request.isDecider,
    // A former supervisor or a delegate who decided it cannot take it back.
    canceller: canViewRequestOwner(actor, request),
  };
}

/** Whether `actor` may see amounts that follow from the salary of `employeeId`. */
export function canViewPay(actor, employeeId) {
  return employeeId === actor.id || isAdministrator(actor);
}

export function listRequestActions(actor, request) {
  const roles = getRequestRoles(actor, request);
  const actions = listActions(request.status, roles, request.type);
  return !roles.owner && canViewRequestOwner(actor, request)
    ? [...actions, 'viewOwner']
    : actions;
}

/** The uploader, and whoever may see a punch or a request that has the upload. */
export function canViewUpload(
  actor,
  {employeeId, supervisorId, isOnPunch, isOnVisibleRequest},
) {
  return (
    employeeId === actor.id ||
    isOnVisibleRequest ||
    (isOnPunch && canViewEmployee(actor, {id: employeeId, supervisorId}))
  );
}

/** Returns `employee`, or throws a 404 if it is missing or hidden from `actor`. */
export function requireVisibleEmployee(actor, employee) {
  if (!employee || !canViewEmployee(actor, employee)) {
    throw new NotFoundError();
  }
  return employee;
}

/** Resolves an optional `employeeId` parameter to `{id, name, supervisorId}`. */
export async function getVisibleEmployee(
  {database, actor},
  employeeId = actor.id,
) {
  return employeeId === actor.id
    ? actor
    : requireVisibleEmployee(
        actor,
        await findEmployeeIdentity(database, actor.companyId, employeeId),
      );
}

/** Throws a 403 for staff with no reports. */
export async function assertHasTeam({database, actor}) {
  if (
    !isAdministrator(actor) &&
    !(await hasReports(database, actor.companyId, actor.id))
  ) {
    throw new ForbiddenError('Only supervisors and HR can see this.');
  }
}

/**
 * Returns the `supervisorId` that limits a team view: the caller's own id, or
 * null for HR, who see the company. Throws a 403 for staff with no reports.
 */
export async function getTeamSupervisorId(context) {
  await assertHasTeam(context);
  return isAdministrator(context.actor) ? null : context.actor.id;
}
