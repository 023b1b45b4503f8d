import {isDeepStrictEqual} from 'node:util';
import {mergeObjects} from '@tallyday/domain/common/collections';
import {TRANSITIONS} from '@tallyday/domain/requests/lifecycle';
import {awaitStatements} from '../../lib/databaseQueries.js';
import {
  buildDeciderNotificationUpdate,
  buildNotificationInsert,
} from '../notifications/requestNotifications.repository.js';
import {buildEventInsert} from './events.repository.js';
import {
  buildRequestInsert,
  buildRequestUpdate,
  replaceAttachments,
  saveRequestWrites,
} from './lifecycle.repository.js';
import {buildEventNotification} from './requestNotifications.js';
import {buildWarningInvalidation} from './warnings.repository.js';
import {computeWarnings, loadWarnings} from './warnings.service.js';

export function buildDecisionFields({actor, now}) {
  return {decidedById: actor.id, decidedByName: actor.name, decidedAt: now};
}

/**
 * The one way that a request's status changes. Stores `previous` with `changes`
 * and the status that `action` leads to, appends the event with `eventDetails`,
 * notifies the other side unless `isSilent`, and returns the new request. Needs
 * the owner's lock.
 */
export async function applyAction(
  transaction,
  context,
  previous,
  action,
  {changes, eventDetails: details, isSilent} = {},
) {
  const {requestRegistry, actor, today} = context;
  const {to: status, event: kind} = TRANSITIONS[action];
  // The version that was decided is the last.
  const version = previous.version + (previous.decidedById ? 0 : 1);
  const fields = mergeObjects(changes, {status, version});
  if (previous.status === 'pending') {
    // From here on they are frozen.
    fields.warnings = await loadWarnings(transaction, context, previous);
  }
  const request = mergeObjects(previous, fields);
  const {comment} = fields;
  const event = {requestId: request.id, kind, status, comment, details};
  const notification =
    !isSilent && buildEventNotification(kind, request, actor, today);
  const writes = [
    previous.version === 0
      ? buildRequestInsert(requestRegistry, request)
      : buildRequestUpdate(requestRegistry, request, fields),
    kind && buildEventInsert(context, [event]),
    previous.status === 'pending' && buildDeciderNotificationUpdate(request),
    notification && buildNotificationInsert(context, [notification]),
    status !== 'draft' && buildWarningInvalidation(request),
  ];
  const results = await awaitStatements([
    saveRequestWrites(transaction, requestRegistry, writes.filter(Boolean)),
    !isDeepStrictEqual(request.uploadIds, previous.uploadIds) &&
      replaceAttachments(transaction, request, actor.id),
    requestRegistry
      .getHandler(request.type)
      .applyTransition?.(transaction, context, request, previous),
    status === 'pending'
      ? computeWarnings(transaction, context, request)
      : request.warnings,
  ]);
  return {...request, warnings: results.at(-1)};
}
