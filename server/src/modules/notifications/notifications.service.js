import {buildPage} from '../../lib/pagination.js';
import {
  findNotifications,
  updateReadFlags,
} from './notifications.repository.js';

export async function listNotifications(context, query) {
  return buildPage(
    await findNotifications(context, query),
    query.limit,
    row => [row.createdAt, row.id],
    row => ({...row, createdAt: context.zone.formatInstant(row.createdAt)}),
  );
}

/** Without `ids`, marks all of the caller's notifications. */
export function markNotificationsRead({database, actor}, ids) {
  return updateReadFlags(database, actor.companyId, actor.id, ids);
}
