import {MAX_BULK_APPROVAL_COUNT} from '@tallyday/domain/requests/lifecycle';
import {getRequestType} from '@tallyday/domain/requests/requestTypes';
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
      .filter(
        request =>
          request.warnings.length === 0 &&
          !getRequestType(request.type)?.needsReview?.(request),
      )
      .slice(0, MAX_BULK_APPROVAL_COUNT),
    hideRequests: requests =>
      setHiddenIds(ids => [...ids, ...requests.map(({id}) => id)]),
  };
}
