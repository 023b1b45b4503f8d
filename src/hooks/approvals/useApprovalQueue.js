import {useMemo, useState} from 'react';
import {approvalEndpoints} from '../../services/approvals.service';
import {
  filterGroupItems,
  listGroupItems,
} from '../../utils/approvals/approvalQueue';
import {useCachedList} from '../common/useCachedQuery';

/**
 * The queue for `filter` as a `list` of one group per person. `hideRequests` removes
 * decided requests ahead of the refetch, and `restoreRequest` reverses that.
 */
export function useApprovalQueue(filter) {
  const list = useCachedList(approvalEndpoints.listApprovals, filter);
  const [hiddenIds, setHiddenIds] = useState([]);
  const groups = useMemo(() => {
    const hiddenIdSet = new Set(hiddenIds);
    return filterGroupItems(list.items, ({id}) => !hiddenIdSet.has(id)).map(
      group => ({...group, id: group.employeeId}),
    );
  }, [list.items, hiddenIds]);
  const hiddenCount =
    listGroupItems(list.items).length - listGroupItems(groups).length;
  return {
    list: {...list, items: groups},
    totalCount: list.data && list.data.pages[0].totalCount - hiddenCount,
    hideRequests: requests =>
      setHiddenIds(ids => [...ids, ...requests.map(({id}) => id)]),
    restoreRequest: request =>
      setHiddenIds(ids => ids.filter(id => id !== request.id)),
  };
}
