// The only module that decides who may see what. Repositories filter by company;
// these rules apply within one.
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
  return (
    publishedAt !== null && (employeeId === actor.id || isAdministrator(actor))
  );
}

/** `supervisorId` is the current supervisor of the request's owner. */
export function canViewRequest(
  actor,
  {status, employeeId, supervisorId, decidedById},
) {
  if (status === 'draft') {
    return employeeId === actor.id;
  }
  return (
    canViewEmployee(actor, {id: employeeId, supervisorId}) ||
    decidedById === actor.id
  );
}

/** The uploader, and whoever may see a punch or a request that has the upload. */
export function canViewUpload(
  actor,
  {employeeId, supervisorId, isOnPunch, requests},
) {
  return (
    employeeId === actor.id ||
    (isOnPunch && canViewEmployee(actor, {id: employeeId, supervisorId})) ||
    requests.some(request =>
      canViewRequest(actor, {...request, employeeId, supervisorId}),
    )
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

/**
 * Returns the `supervisorId` that limits a team view: the caller's own id, or
 * null for HR, who see the company. Throws a 403 for staff with no reports.
 */
export async function getTeamSupervisorId({database, actor}) {
  if (isAdministrator(actor)) {
    return null;
  }
  if (!(await hasReports(database, actor.companyId, actor.id))) {
    throw new ForbiddenError('Only supervisors and HR can see this.');
  }
  return actor.id;
}
