import {useMemo} from 'react';
import {requestEndpoints} from '../../services/requests.service';
import {mergeQueuedRequests} from '../../utils/requests/queuedRequests';
import {useCachedList} from '../common/useCachedQuery';
import {useUnsyncedEntries} from '../outbox/useOutboxEntries';
import {useProfile} from '../profile/useProfile';

/** Lists the requests that match `filters`; the caller's own list includes their outbox. */
export function useRequestList(filters) {
  const profile = useProfile();
  const list = useCachedList(requestEndpoints.listRequests, filters);
  const entries = useUnsyncedEntries(list);
  const {type, status, month, employeeId, scope} = filters;
  const isOwnList = !employeeId && !scope;
  const items = useMemo(
    () =>
      mergeQueuedRequests(
        list.items,
        entries.filter(
          entry => isOwnList && (list.data || entry.status !== 'sent'),
        ),
        profile,
        {type, status, month},
      ),
    [entries, list.data, list.items, profile, type, status, month, isOwnList],
  );
  return {...list, items};
}
