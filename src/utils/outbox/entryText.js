import {REQUEST_STATUS_LABELS} from '../../config/requestLabels';
import {isEntryFailing} from '../../store/outbox/entryState';

export const FAILING_ENTRY_MESSAGE = 'The server keeps failing on this one';

/** Returns the `{label, tone}` of an unsent `entry`. */
export function describeEntryStatus(entry) {
  if (isEntryFailing(entry)) {
    return {label: 'Still trying', tone: 'warning'};
  }
  const isDraft = entry.status === 'waiting' && entry.body.isDraft;
  return REQUEST_STATUS_LABELS[isDraft ? 'draft' : entry.status];
}

/** Returns the badges that say why `entry` is not sent. */
export function listEntryBadges(entry) {
  if (entry.status === 'refused') {
    return [{label: entry.error.message, tone: 'danger'}];
  }
  return isEntryFailing(entry)
    ? [{label: FAILING_ENTRY_MESSAGE, tone: 'warning'}]
    : [];
}

/** Returns the `title`, `message` and `resultMessage` for discarding a request's `entry`. */
export function describeRequestDiscard(entry) {
  const hasDraft = entry.draftId || entry.savedDraft;
  const stateText = isEntryFailing(entry)
    ? 'Tallyday stops trying. It may have arrived, so check My requests before you send it again.'
    : 'It was never sent, and is removed from this phone.';
  return hasDraft
    ? {
        title: 'Discard these changes?',
        message: isEntryFailing(entry)
          ? stateText
          : 'The draft stays as you last saved it.',
        resultMessage: 'Changes discarded',
      }
    : {
        title: 'Discard this request?',
        message: stateText,
        resultMessage: 'Request discarded',
      };
}
