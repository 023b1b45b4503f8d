// A request keeps one entry, and so one idempotency key, from its first save to
// its submission or deletion. Each of these steps is a revision of that entry.
import {buildRequestData} from './commands/requestCalls';
import {isEntryDiscardable, isEntryEditable} from './entryState';

function isUnsentDraft({status, body}) {
  return status === 'waiting' && body.isDraft;
}

/** Returns the body of a call that may have created the draft of `entry`, unanswered. */
function getUnconfirmedDraft(entry) {
  const mayBeCreated =
    isUnsentDraft(entry) &&
    !entry.draftId &&
    entry.photos.every(photo => photo.url);
  return (
    entry.unconfirmedDraft ?? (mayBeCreated ? buildRequestData(entry) : null)
  );
}

function reviseEntry(previous, entry) {
  const {body, photos, hasPhotoField} = previous;
  return {
    ...entry,
    revision: (previous.revision ?? 0) + 1,
    draftId: previous.record?.id ?? previous.draftId,
    unconfirmedDraft: getUnconfirmedDraft(previous),
    savedDraft: isUnsentDraft(previous)
      ? {kind: previous.kind, body, photos, hasPhotoField}
      : previous.savedDraft,
  };
}

/** Returns `entries` with `entry` last, in place of an editable one of the same `id`. */
export function appendEntry(entries, entry) {
  const previous = entries.find(({id}) => id === entry.id);
  if (previous && !isEntryEditable(previous)) {
    throw new Error('This was already submitted, so it cannot be changed.');
  }
  return [
    ...entries.filter(item => item !== previous),
    previous ? reviseEntry(previous, entry) : entry,
  ];
}

/** Removes the entry `entryId` if it is discardable, and queues the unsent draft that it replaced. */
export function removeEntry(entries, entryId) {
  return entries.flatMap(entry => {
    if (entry.id !== entryId || !isEntryDiscardable(entry)) {
      return entry;
    }
    if (!entry.savedDraft) {
      return [];
    }
    const draft = {...entry.savedDraft, id: entryId, status: 'waiting'};
    return {...reviseEntry(entry, draft), savedDraft: null};
  });
}
