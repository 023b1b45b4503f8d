import {isDeepStrictEqual} from 'node:util';
import {TRANSITIONS} from '@tallyday/domain/requests/lifecycle';
import {awaitStatements} from '../../lib/databaseQueries.js';
import {
  insertRequestNotifications,
  markDeciderNotificationsRead,
} from '../notifications/requestNotifications.repository.js';
import {insertRequestEvents} from './events.repository.js';
import {
  insertRequest,
  replaceAttachments,
  updateRequest,
} from './lifecycle.repository.js';
import {buildEventNotification} from './requestNotifications.js';
import {invalidateOwnerWarnings} from './warnings.repository.js';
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
  {eventDetails, isSilent, ...changes} = {},
) {
  const {requestRegistry, actor} = context;
  const {to: status, event: kind} = TRANSITIONS[action];
  // The version that was decided is the last.
  const version = previous.version + (previous.decidedById ? 0 : 1);
  const fields = {...changes, status, version};
  if (previous.status === 'pending') {
    // From here on they are frozen.
    fields.warnings = await loadWarnings(transaction, context, previous);
  }
  const request = {...previous, ...fields};
  const notification = buildEventNotification(
    kind,
    request,
    actor,
    context.today,
  );
  const results = await awaitStatements([
    previous.version === 0
      ? insertRequest(transaction, requestRegistry, request)
      : updateRequest(transaction, requestRegistry, request, fields),
    !isDeepStrictEqual(request.uploadIds, previous.uploadIds) &&
      replaceAttachments(transaction, request, actor.id),
    kind &&
      insertRequestEvents(transaction, context, [
        {
          requestId: request.id,
          kind,
          status,
          comment: fields.comment,
          details: eventDetails,
        },
      ]),
    previous.status === 'pending' &&
      markDeciderNotificationsRead(transaction, request),
    notification &&
      !isSilent &&
      insertRequestNotifications(transaction, context, [notification]),
    status !== 'draft' && invalidateOwnerWarnings(transaction, request),
    requestRegistry
      .getHandler(request.type)
      .applyTransition?.(transaction, context, request, previous),
    status === 'pending'
      ? computeWarnings(transaction, context, request)
      : request.warnings,
  ]);
  return {...request, warnings: results.at(-1)};
}
