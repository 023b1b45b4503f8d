import {groupByKey} from '../common/collections.js';
import {getRequestType} from '../requests/requestTypes.js';

// A page includes the whole requests of short groups only, and at most this many.
const MAX_SHORT_GROUP_SIZE = 5;
const MAX_INCLUDED_REQUEST_COUNT = 50;

/** Whether a bulk approval includes `request`, an API response, unless the approver deselects it. */
function isPreselected(request) {
  const descriptor = getRequestType(request.type);
  return (
    descriptor !== undefined &&
    request.warnings.length === 0 &&
    !request.hasUnansweredQuestion &&
    !descriptor.needsReview?.(request)
  );
}

/** Returns the fields of `request` that counts, totals and a bulk approval need. */
function buildApprovalItem(request) {
  return {
    id: request.id,
    version: request.version,
    type: request.type,
    amount: request.amount ?? undefined,
    days: request.days ?? undefined,
    hours: request.hours ?? undefined,
    distance: request.distance ?? undefined,
    hasWarnings: request.warnings.length > 0,
    isPreselected: isPreselected(request),
  };
}

/**
 * Groups pending `requests` by owner, keeping their order. A group has an entry of
 * `items` for each request, and `requests` is null unless the page includes them.
 */
export function groupApprovals(requests) {
  const requestsByOwner = groupByKey(requests, ({employeeId}) => employeeId);
  let remainingCount = MAX_INCLUDED_REQUEST_COUNT;
  return [...requestsByOwner.values()].map(ownerRequests => {
    const [{employeeId, employeeName, approverId, approverName}] =
      ownerRequests;
    const isIncluded =
      ownerRequests.length <= Math.min(MAX_SHORT_GROUP_SIZE, remainingCount);
    remainingCount -= isIncluded ? ownerRequests.length : 0;
    return {
      employeeId,
      employeeName,
      approverId,
      approverName,
      items: ownerRequests.map(buildApprovalItem),
      requests: isIncluded ? ownerRequests : null,
    };
  });
}
