import {MAX_BULK_APPROVAL_COUNT} from '@tallyday/domain/requests/lifecycle';
import {useMemo, useState} from 'react';
import {requestEndpoints} from '../../services/requests.service';
import {groupByEmployee} from '../../utils/approvals/approvalQueue';
import {useCachedList, useCachedQuery} from '../common/useCachedQuery';

/** The approval queue by person. `hideRequests` drops decided ones ahead of the refetch. */
export function useApprovalQueue({scope, type}) {
  const list = useCachedList(requestEndpoints.listApprovals, {scope, type});
  const summary = useCachedQuery(requestEndpoints.getApprovalSummary, {scope});
  const [hiddenIds, setHiddenIds] = useState([]);
  const groups = useMemo(
    () => groupByEmployee(list.items.filter(({id}) => !hiddenIds.includes(id))),
    [list.items, hiddenIds],
  );
  const items = [...groups.values()].flat();
  return {
    list: {
      ...list,
      items,
      refetch: () => Promise.all([list.refetch(), summary.refetch()]),
    },
    groups,
    totalCount: summary.data?.totalCount,
    requestsWithoutWarnings: items
      .filter(({warnings}) => warnings.length === 0)
      .slice(0, MAX_BULK_APPROVAL_COUNT),
    hideRequests: requests =>
      setHiddenIds(ids => [...ids, ...requests.map(({id}) => id)]),
  };
}
