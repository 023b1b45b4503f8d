import {isDeepStrictEqual} from 'node:util';
import {TRANSITIONS} from '@tallyday/domain/requests/lifecycle';
import {insertNotifications} from '../notifications/notifications.repository.js';
import {insertRequestEvents} from './events.repository.js';
import {replaceAttachments, saveRequest} from './lifecycle.repository.js';
import {buildEventNotification} from './requestNotifications.js';

/**
 * The one way that a request's status changes. Stores `previous` with `changes`
 * and the status that `action` leads to, appends the event, notifies the other
 * side and returns the new request. Needs the owner's lock.
 */
export async function applyAction(
  transaction,
  context,
  previous,
  action,
  changes,
) {
  const {requestRegistry, actor, now} = context;
  const {to: status, event: kind} = TRANSITIONS[action];
  const fields = {...changes, status, version: previous.version + 1};
  const request = {...previous, ...fields};
  await saveRequest(transaction, requestRegistry, request, fields);
  if (!isDeepStrictEqual(request.uploadIds, previous.uploadIds)) {
    await replaceAttachments(transaction, request);
  }
  if (kind) {
    const notification = buildEventNotification(kind, request, actor);
    await Promise.all([
      insertRequestEvents(transaction, context, [
        {requestId: request.id, kind, status, comment: fields.comment},
      ]),
      notification &&
        insertNotifications(
          transaction,
          request.companyId,
          [notification],
          now,
        ),
    ]);
  }
  await requestRegistry
    .getHandler(request.type)
    .applyTransition?.(transaction, context, request);
  return request;
}
