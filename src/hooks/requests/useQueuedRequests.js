import {useRoute} from '@react-navigation/native';
import {useMemo} from 'react';
import {
  convertEntriesToRequests,
  listRequestEntries,
} from '../../utils/requests/queuedRequests';
import {useUnsyncedEntries} from '../outbox/useOutboxEntries';
import {useProfile} from '../profile/useProfile';
import {useFormEntryId} from './useFormEntry';

/**
 * Returns the caller's requests of `type` that the response of `query` may not
 * reflect, oldest first: waiting submissions, drafts on this phone, and those sent
 * since. It omits refused ones, and the request of the form that calls it.
 */
export function useQueuedRequests(type, query) {
  const profile = useProfile();
  const entries = useUnsyncedEntries(query);
  const formEntryId = useFormEntryId();
  const formDraftId = useRoute().params?.draftId;
  return useMemo(
    () =>
      convertEntriesToRequests(
        listRequestEntries(entries).filter(
          ({id, status}) => status !== 'refused' && id !== formEntryId,
        ),
        profile,
      ).filter(request => request.type === type && request.id !== formDraftId),
    [entries, profile, type, formEntryId, formDraftId],
  );
}
