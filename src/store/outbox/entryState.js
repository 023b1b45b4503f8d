const MIN_FAILURE_COUNT = 3;

/** Whether `entry` keeps failing while the server answers other calls. */
export function isEntryFailing({status, failureCount = 0}) {
  return status === 'waiting' && failureCount >= MIN_FAILURE_COUNT;
}

export function isEntryDiscardable(entry) {
  return entry.status === 'refused' || isEntryFailing(entry);
}

/** Whether `entry` may be replaced. The server may already hold any other one. */
export function isEntryEditable({kind, status, body}) {
  return (
    status === 'refused' || kind === 'draftDeletion' || Boolean(body.isDraft)
  );
}
