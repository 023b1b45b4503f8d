import {useMemo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {selectOutboxEntries} from '../../store/outbox/outboxSlice';

/**
 * Returns the outbox entries that the response of `query` may not reflect, oldest
 * first: waiting and refused ones, and those sent since it was requested.
 */
export function useUnsyncedEntries({selectRequestedAt}) {
  return useSelector(
    state =>
      selectOutboxEntries(state).filter(
        ({status, sentAt}) =>
          status !== 'sent' || sentAt > (selectRequestedAt(state) ?? 0),
      ),
    shallowEqual,
  );
}

/**
 * Returns the unsynced entries of `kind` that are not among the `records` of
 * `query`. An entry whose response was lost is matched to its record by
 * idempotency key, so it never shows twice.
 */
export function useOutboxEntries(kind, query, records) {
  const entries = useUnsyncedEntries(query);
  return useMemo(() => {
    const listedKeys = new Set(records?.map(record => record.idempotencyKey));
    return entries.filter(
      entry => entry.kind === kind && !listedKeys.has(entry.id),
    );
  }, [entries, kind, records]);
}
