import {COMMENT_EVENT_KIND} from '@tallyday/domain/requests/comment';
import {ConflictError} from '../../lib/errors.js';
import {assertSameBody, hashBody} from '../../lib/idempotency.js';
import {
  findRequestEvents,
  insertRequestEvents,
} from '../requests/events.repository.js';
import {updateRequest} from '../requests/lifecycle.repository.js';
import {presentEvent} from '../requests/presentRequest.js';
import {loadVisibleRequest} from '../requests/requestAccess.js';
import {notifyOfComment} from './commentNotification.service.js';

async function listComments(transaction, {id, companyId}) {
  const events = await findRequestEvents(transaction, companyId, id);
  return events.filter(({kind}) => kind === COMMENT_EVENT_KIND);
}

/** Returns `{record, isRepeat}`, with the comment's event. Needs the owner's lock. */
export async function addComment(transaction, context, requestId, body) {
  const {requestRegistry, actor} = context;
  const {text, idempotencyKey} = body;
  const request = await loadVisibleRequest(transaction, context, requestId);
  const {employeeId, status} = request;
  if (status === 'draft') {
    throw new ConflictError(
      'not_submitted',
      'Submit this request before you comment on it.',
    );
  }
  const comments = await listComments(transaction, request);
  const stored =
    idempotencyKey &&
    comments.find(
      comment =>
        comment.actorId === actor.id &&
        comment.idempotencyKey === idempotencyKey,
    );
  if (stored) {
    assertSameBody(hashBody(stored.comment), hashBody(text));
    return {record: presentEvent(context, stored), isRepeat: true};
  }
  await Promise.all([
    insertRequestEvents(transaction, context, [
      {
        requestId,
        kind: COMMENT_EVENT_KIND,
        status,
        comment: text,
        idempotencyKey,
      },
    ]),
    status === 'pending' &&
      updateRequest(transaction, requestRegistry, request, {
        hasUnansweredQuestion: actor.id !== employeeId,
      }),
  ]);
  await notifyOfComment(transaction, context, request, {
    text,
    earlierAuthorIds: comments.map(comment => comment.actorId),
  });
  const event = (await listComments(transaction, request)).at(-1);
  return {record: presentEvent(context, event), isRepeat: false};
}
