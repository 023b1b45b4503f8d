import {buildPage} from '../../lib/pagination.js';
import {
  findNotifications,
  updateReadFlags,
} from './notifications.repository.js';

export async function listNotifications({database, actor, zone}, query) {
  return buildPage(
    await findNotifications(database, actor.companyId, actor.id, query),
    query.limit,
    row => [row.createdAt, row.id],
    row => ({...row, createdAt: zone.formatInstant(row.createdAt)}),
  );
}

/** Without `ids`, marks all of the caller's notifications. */
export function markNotificationsRead({database, actor}, ids) {
  return updateReadFlags(database, actor.companyId, actor.id, ids);
}
