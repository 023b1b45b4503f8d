import {
  deleteDeciderNotifications,
  insertRequestNotifications,
} from '../notifications/requestNotifications.repository.js';
import {insertRequestEvents} from './events.repository.js';
import {updateApprovers} from './lifecycle.repository.js';
import {buildEventNotification} from './requestNotifications.js';

async function moveNotifications(transaction, context, requests) {
  const {actor, today} = context;
  await Promise.all([
    deleteDeciderNotifications(
      transaction,
      actor.companyId,
      requests.map(({id}) => id),
    ),
    insertRequestNotifications(
      transaction,
      context,
      requests.flatMap(
        request =>
          buildEventNotification('submitted', request, actor, today) ?? [],
      ),
    ),
  ]);
}

/** Needs the company's lock, so that no submission reads an outdated approver. */
export async function reassignRequests(transaction, context) {
  const requests = await updateApprovers(
    transaction,
    context.requestRegistry,
    context.actor.companyId,
  );
  if (requests.length === 0) {
    return;
  }
  await moveNotifications(transaction, context, requests);
  await insertRequestEvents(
    transaction,
    context,
    requests.map(({id, status, approverId, approverName}) => ({
      requestId: id,
      kind: 'reassigned',
      status,
      details: {approverId, approverName},
    })),
  );
}

/** A new person has no requests and approves none. */
export async function reassignAfterPeopleChange(transaction, context, changes) {
  if (changes.some(({previous}) => previous)) {
    await reassignRequests(transaction, context);
  }
}
