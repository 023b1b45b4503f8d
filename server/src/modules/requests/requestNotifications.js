import {getRequestType} from '@tallyday/domain/requests/requestTypes';

function buildSubmissionNotification(request, currency, today) {
  const {id, type, employeeId, employeeName, approverId} = request;
  if (approverId === employeeId) {
    return undefined;
  }
  const {label, describeRequest} = getRequestType(type);
  return {
    employeeId: approverId,
    refId: id,
    ownerId: employeeId,
    recipientRole: 'approver',
    kind: 'request_submitted',
    title: `${label} to approve`,
    body: `${describeRequest(request, currency, today)}. Sent by ${employeeName}.`,
  };
}

function buildDecisionNotification(request, currency, today) {
  const {id, type, employeeId, status, decidedByName, comment} = request;
  const {label, describeRequest} = getRequestType(type);
  const outcome = status === 'approved' ? 'Approved' : 'Rejected';
  return {
    employeeId,
    refId: id,
    kind: `request_${status}`,
    title: `${label} ${status}`,
    body: `${describeRequest(request, currency, today)}. ${outcome} by ${decidedByName}${comment ? `: “${comment}”` : '.'}`,
  };
}

function buildOnBehalfNotification(request, currency, today) {
  const {label} = getRequestType(request.type);
  return {
    ...buildDecisionNotification(
      {...request, comment: request.reason},
      currency,
      today,
    ),
    title: `${label} entered for you`,
  };
}

const BUILDERS_BY_EVENT_KIND = {
  submitted: buildSubmissionNotification,
  approved: buildDecisionNotification,
  granted: buildOnBehalfNotification,
  rejected: buildDecisionNotification,
};

/** Returns the notification of an event of `kind`, or undefined if nobody is told. */
export function buildEventNotification(kind, request, currency, today) {
  return BUILDERS_BY_EVENT_KIND[kind]?.(request, currency, today);
}
