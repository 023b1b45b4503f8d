import {REQUEST_HANDLERS} from './requestHandlers.js';

/**
 * Converts a stored request to its response, which is also valid form input.
 * The fields are listed because spreading a row this wide is many times slower.
 */
export function presentRequest(request, zone) {
  const response = {
    id: request.id,
    companyId: request.companyId,
    employeeId: request.employeeId,
    employeeName: request.employeeName,
    approverId: request.approverId,
    approverName: request.approverName,
    type: request.type,
    status: request.status,
    version: request.version,
    date: request.date,
    reason: request.reason,
    warnings: request.warnings,
    idempotencyKey: request.idempotencyKey,
    leaveDaysLeft: request.leaveDaysLeft,
    decidedById: request.decidedById ?? null,
    decidedByName: request.decidedByName ?? null,
    comment: request.comment ?? null,
    payRunId: request.payRunId ?? null,
    isSelfApproved: request.decidedById === request.employeeId,
    createdAt: zone.formatInstant(request.createdAt),
    submittedAt: zone.formatInstant(request.submittedAt),
    decidedAt: zone.formatInstant(request.decidedAt),
  };
  return Object.assign(
    response,
    REQUEST_HANDLERS[request.type].presentFields(request, zone),
  );
}

/** A request is submitted once and closed at most once, so its row holds its whole timeline. */
export function presentEvents(request, zone) {
  const {
    status,
    employeeName,
    decidedByName,
    comment,
    submittedAt,
    decidedAt,
    withdrawnAt,
  } = request;
  return [
    {
      status: 'pending',
      actorName: employeeName,
      comment: null,
      createdAt: zone.formatInstant(submittedAt),
    },
    {
      status,
      actorName: decidedByName ?? employeeName,
      comment,
      createdAt: zone.formatInstant(decidedAt ?? withdrawnAt),
    },
  ].filter(event => event.createdAt);
}
