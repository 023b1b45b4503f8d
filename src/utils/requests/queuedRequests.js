import {countDaysBetween} from '@tallyday/domain/common/dates';
import {getRequestDescriptor} from './requestDescriptors';

/** Returns an outbox `entry` in the shape of a request, with `outboxEntry` while it is unsent. */
export function convertEntryToRequest(entry, profile) {
  if (entry.status === 'sent') {
    return entry.record;
  }
  const {body} = entry;
  return {
    ...body,
    ...getRequestDescriptor(body.type).getQueuedFields?.(body, profile),
    id: entry.draftId ?? entry.id,
    status: body.isDraft ? 'draft' : 'pending',
    attachments: entry.photos,
    warnings: [],
    outboxEntry: entry,
  };
}

/** Adds the matching `queuedRequests` in the server's order: newest first, or a month by date. */
export function mergeQueuedRequests(
  requests,
  queuedRequests,
  {type, status, month},
) {
  // A draft can have several entries; the last one holds its current contents.
  const queuedById = new Map(
    queuedRequests.map(request => [request.id, request]),
  );
  const matchingRequests = [...queuedById.values()].filter(
    request =>
      (!type || request.type === type) &&
      (!status || request.status === status) &&
      (!month || request.date?.startsWith(month)),
  );
  const merged = [
    ...matchingRequests.reverse(),
    ...requests.filter(request => !queuedById.has(request.id)),
  ];
  return month
    ? merged.sort((left, right) => countDaysBetween(left.date, right.date))
    : merged;
}
