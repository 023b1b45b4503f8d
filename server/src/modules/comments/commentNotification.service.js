import {getRequestType} from '@tallyday/domain/requests/requestTypes';
import {findEmployeeActor} from '../access/actor.repository.js';
import {canViewRequestOwner} from '../access/policy.js';
import {insertRequestNotifications} from '../notifications/requestNotifications.repository.js';
import {findApprover} from '../requests/lifecycle.repository.js';

/**
 * Returns the owner's approver, and whoever decided or commented on `request` and
 * may still see its owner. A delegate is reached through the approver's `recipientRole`.
 */
async function listReviewers(transaction, request, authorIds) {
  const {approverId} = await findApprover(transaction, request);
  const candidateIds = [approverId, request.decidedById, ...authorIds].filter(
    id => id && id !== request.employeeId,
  );
  const candidates = await Promise.all(
    [...new Set(candidateIds)].map(id => findEmployeeActor(transaction, id)),
  );
  return candidates
    .filter(candidate => canViewRequestOwner(candidate, request))
    .map(({id}) => ({
      employeeId: id,
      recipientRole:
        request.status === 'pending' && id === approverId ? 'approver' : null,
    }));
}

/** Tells the other side: the reviewers of the owner's comment, and the owner of anyone else's. */
export async function notifyOfComment(
  transaction,
  context,
  request,
  {text, earlierAuthorIds},
) {
  const {actor, today} = context;
  const recipients =
    actor.id === request.employeeId
      ? await listReviewers(transaction, request, earlierAuthorIds)
      : [{employeeId: request.employeeId}];
  const {describeRequest} = getRequestType(request.type);
  await insertRequestNotifications(
    transaction,
    context,
    recipients.map(recipient => ({
      ...recipient,
      refId: request.id,
      ownerId: request.employeeId,
      kind: 'request_commented',
      title: `${actor.name} commented`,
      body: `${describeRequest(request, actor, today)}: “${text}”`,
    })),
  );
}
