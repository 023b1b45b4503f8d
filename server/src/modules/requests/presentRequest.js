import {getUploadUrl} from '@tallyday/domain/uploads/upload';

// A decision is final, so a cancelled request still reads as approved.
function presentStatus(status) {
  return status === 'cancelled' ? 'approved' : status;
}

/** Converts a stored request to its response, which is also valid form input. */
export function presentRequest({requestRegistry, zone, actor}, request) {
  const {responseFields, presentFields} = requestRegistry.getHandler(
    request.type,
  );
  const response = {
    id: request.id,
    companyId: request.companyId,
    employeeId: request.employeeId,
    employeeName: request.employeeName,
    approverId: request.approverId,
    approverName: request.approverName,
    type: request.type,
    status: presentStatus(request.status),
    isCancelled: request.status === 'cancelled',
    version: request.version,
    date: request.date,
    reason: request.reason ?? null,
    warnings: request.warnings,
    hasUnansweredQuestion:
      request.status === 'pending' && request.hasUnansweredQuestion,
    sourceRequestId: request.sourceRequestId ?? null,
    resubmissionId: request.resubmissionId ?? null,
    idempotencyKey: request.idempotencyKey,
    attachments: request.uploadIds.map(getUploadUrl),
    decidedById: request.decidedById ?? null,
    decidedByName: request.decidedByName ?? null,
    comment: request.comment ?? null,
    payRunId: request.payRunId ?? null,
    isSelfApproved: request.decidedById === request.employeeId,
    createdAt: zone.formatInstant(request.createdAt),
    submittedAt: zone.formatInstant(request.submittedAt),
    decidedAt: zone.formatInstant(request.decidedAt),
  };
  for (const name of Object.keys(responseFields)) {
    response[name] = request[name] ?? null;
  }
  return Object.assign(response, presentFields?.(request, zone, actor));
}

export function presentEvent({zone}, event) {
  return {
    ...event,
    status: presentStatus(event.status),
    createdAt: zone.formatInstant(event.createdAt),
  };
}
