import {REQUEST_HANDLERS} from './requestHandlers.js';

export function buildSubmissionNotification(request, currency) {
  const {label, describeRequest} = REQUEST_HANDLERS[request.type];
  return {
    kind: 'request_submitted',
    title: `${label} to approve`,
    body: `${describeRequest(request, currency)}. Sent by ${request.employeeName}.`,
  };
}

export function buildDecisionNotification(request, currency) {
  const {type, status, decidedByName, comment} = request;
  const {label, describeRequest} = REQUEST_HANDLERS[type];
  const outcome = status === 'approved' ? 'Approved' : 'Rejected';
  return {
    kind: `request_${status}`,
    title: `${label} ${status}`,
    body: `${describeRequest(request, currency)}. ${outcome} by ${decidedByName}${comment ? `: “${comment}”` : '.'}`,
  };
}
