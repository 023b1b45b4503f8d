import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectOutboxEntries} from '../../store/outbox/outboxSlice';

/**
 * Returns the outbox entries of `kind` that a list of `records` from `query`
 * does not show yet, oldest first: waiting and refused ones, and those sent
 * since the list was requested. An entry whose response was lost is matched to
 * its record by idempotency key, so it never shows twice.
 */
export function useOutboxEntries(kind, query, records) {
  const entries = useSelector(selectOutboxEntries);
  const {requestedAt = 0} = query;
  return useMemo(() => {
    const listedKeys = new Set(records?.map(record => record.idempotencyKey));
    return entries.filter(
      entry =>
        entry.kind === kind &&
        !listedKeys.has(entry.id) &&
        (entry.status !== 'sent' || entry.sentAt > requestedAt),
    );
  }, [entries, kind, records, requestedAt]);
}
