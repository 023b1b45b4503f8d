import {useMemo} from 'react';
import {requestEndpoints} from '../../services/requests.service';
import {
  convertEntryToRequest,
  mergeQueuedRequests,
} from '../../utils/requests/queuedRequests';
import {useCachedList} from '../common/useCachedQuery';
import {useOutboxEntries} from '../outbox/useOutboxEntries';
import {useProfile} from '../profile/useProfile';

/** Lists the requests that match `filters`; the caller's own list includes their outbox. */
export function useRequestList(filters) {
  const profile = useProfile();
  const list = useCachedList(requestEndpoints.listRequests, filters);
  const entries = useOutboxEntries('request', list, list.items);
  const {type, status, month, employeeId, scope} = filters;
  const items = useMemo(() => {
    const queuedRequests = entries
      .filter(
        entry =>
          !employeeId && !scope && (list.data || entry.status !== 'sent'),
      )
      .map(entry => convertEntryToRequest(entry, profile));
    return mergeQueuedRequests(list.items, queuedRequests, {
      type,
      status,
      month,
    });
  }, [
    entries,
    list.data,
    list.items,
    profile,
    type,
    status,
    month,
    employeeId,
    scope,
  ]);
  return {...list, items};
}
