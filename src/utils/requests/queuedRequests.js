import {countDaysBetween} from '@tallyday/domain/common/dates';
import {getRequestDescriptor} from './requestDescriptors';

function getRequestId({id, draftId, record}) {
  return record?.id ?? draftId ?? id;
}

/** Returns an outbox `entry` in the shape of a request, with `outboxEntry` while it is unsent. */
export function convertEntryToRequest(entry, profile) {
  if (entry.status === 'sent') {
    return entry.record;
  }
  const {body} = entry;
  return {
    ...body,
    ...getRequestDescriptor(body.type).getQueuedFields?.(body, profile),
    id: getRequestId(entry),
    idempotencyKey: entry.id,
    status: body.isDraft ? 'draft' : 'pending',
    attachments: entry.photos,
    warnings: [],
    outboxEntry: entry,
  };
}

/** Returns the last of `entries` for each request, which holds its current contents. */
export function listRequestEntries(entries) {
  const entriesByRequestId = new Map(
    entries
      .filter(entry => entry.body?.type)
      .map(entry => [getRequestId(entry), entry]),
  );
  return [...entriesByRequestId.values()];
}

/** Converts `requestEntries` to requests, without the deleted drafts. */
export function convertEntriesToRequests(requestEntries, profile) {
  return requestEntries
    .filter(entry => entry.kind !== 'draftDeletion')
    .map(entry => convertEntryToRequest(entry, profile));
}

/** An entry whose response was lost has only its idempotency key to match by. */
export function isEntryOfRequest(entry, request) {
  return (
    getRequestId(entry) === request.id || entry.id === request.idempotencyKey
  );
}

/**
 * Applies the outbox `entries` to the server's `requests` that match `filters`, in
 * the server's order: newest first, or a month by date. An entry supersedes a
 * listed draft, and a listed submission supersedes its entry.
 */
export function mergeQueuedRequests(
  requests,
  entries,
  profile,
  {type, status, month},
) {
  const submissions = requests.filter(request => request.status !== 'draft');
  const requestEntries = listRequestEntries(entries).filter(
    entry => !submissions.some(request => isEntryOfRequest(entry, request)),
  );
  const queuedRequests = convertEntriesToRequests(
    requestEntries,
    profile,
  ).filter(
    request =>
      (!type || request.type === type) &&
      (!status || request.status === status) &&
      (!month || request.date?.startsWith(month)),
  );
  const merged = [
    ...queuedRequests.reverse(),
    ...requests.filter(
      request =>
        !requestEntries.some(entry => isEntryOfRequest(entry, request)),
    ),
  ];
  return month
    ? merged.sort((left, right) => countDaysBetween(left.date, right.date))
    : merged;
}
