import {requestEndpoints} from '../../services/requests.service';
import {showErrorToast, showSuccessToast} from '../../utils/ui/toast';
import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';

function describeConflict({status, decidedByName}, request) {
  if (decidedByName) {
    return `Already decided: ${decidedByName} ${status} this.`;
  }
  return status === 'withdrawn'
    ? `Already decided: ${request.employeeName} withdrew this.`
    : 'This request has changed. Review it again.';
}

// A conflict is not rethrown: the request has left the queue either way.
async function reportOutcome(mutation, request) {
  const {data, error} = await mutation;
  if (data) {
    showSuccessToast(`${getRequestDescriptor(data.type).noun} ${data.status}`);
  } else if (error.code === 'already_decided') {
    showErrorToast({message: describeConflict(error, request)});
  } else {
    throw error;
  }
}

/** The actions on a pending request. Each reports its outcome and refreshes the lists. */
export function useRequestActions() {
  const [postDecision] = requestEndpoints.decideRequest.useMutation();
  const [postWithdrawal] = requestEndpoints.withdrawRequest.useMutation();
  const sendDecision = (request, fields) =>
    reportOutcome(
      postDecision({id: request.id, version: request.version, ...fields}),
      request,
    );
  return {
    approveRequest: request => sendDecision(request, {decision: 'approve'}),
    rejectRequest: (request, comment) =>
      sendDecision(request, {decision: 'reject', comment}),
    withdrawRequest: request =>
      reportOutcome(postWithdrawal(request.id), request),
  };
}
