import {useRoute} from '@react-navigation/native';
import {useMemo} from 'react';
import {
  convertEntriesToRequests,
  isEntryOfRequest,
  listRequestEntries,
} from '../../utils/requests/queuedRequests';
import {useUnsyncedEntries} from '../outbox/useOutboxEntries';
import {useProfile} from '../profile/useProfile';
import {useFormEntryId} from './useFormEntry';

/**
 * Returns the caller's requests of `type` that the response of `query` may not
 * reflect, oldest first: waiting submissions, drafts on this phone, and those sent
 * since. It omits refused ones, the request of the form that calls it, and the
 * response's `storedRequests`, `[{id, idempotencyKey}]`, which stay queued after a lost response.
 */
export function useQueuedRequests(type, query, storedRequests) {
  const profile = useProfile();
  const entries = useUnsyncedEntries(query);
  const formEntryId = useFormEntryId();
  const formDraftId = useRoute().params?.draftId;
  return useMemo(
    () =>
      convertEntriesToRequests(
        listRequestEntries(entries).filter(
          entry =>
            entry.status !== 'refused' &&
            entry.id !== formEntryId &&
            !storedRequests?.some(request => isEntryOfRequest(entry, request)),
        ),
        profile,
      ).filter(request => request.type === type && request.id !== formDraftId),
    [entries, storedRequests, profile, type, formEntryId, formDraftId],
  );
}
