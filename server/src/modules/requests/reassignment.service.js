import {insertRequestEvents} from './events.repository.js';
import {updateApprovers} from './lifecycle.repository.js';

/** Needs the company's lock, so that no submission reads an outdated approver. */
export async function reassignRequests(transaction, context) {
  const requests = await updateApprovers(
    transaction,
    context.requestRegistry,
    context.actor.companyId,
  );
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
