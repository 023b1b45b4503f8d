import {nanoid} from '@reduxjs/toolkit';
import {bulkItemSchema} from '@tallyday/domain/approvals/bulkApproval';
import {splitIntoBatches} from '@tallyday/domain/common/collections';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {api} from '../../services/api';
import {approvalEndpoints} from '../../services/approvals.service';
import {REQUEST_DEPENDENT_TAGS} from '../../services/requests.service';
import {useAction} from '../common/useAction';

const BATCH_SIZE = 50;

/**
 * Approves `items` in batches. `outcomesById` grows with each response, and
 * `onApproved` gets its approved results. After a failed call, `approveItems`
 * resumes with the items that have no outcome.
 */
export function useBulkApproval(items, onApproved) {
  const dispatch = useDispatch();
  const [postBatch] = approvalEndpoints.approveRequests.useMutation();
  const [bulkId] = useState(() => nanoid());
  const [outcomesById, setOutcomesById] = useState(null);

  async function approveBatch(batch) {
    const {results} = await postBatch({
      bulkId,
      items: batch.map(item => bulkItemSchema.parse(item)),
    }).unwrap();
    setOutcomesById(outcomes => ({
      ...outcomes,
      ...Object.fromEntries(results.map(({id, outcome}) => [id, outcome])),
    }));
    onApproved(results.filter(({outcome}) => outcome === 'approved'));
  }

  const [approveItems, isApproving] = useAction(async () => {
    const remainingItems = items.filter(({id}) => !outcomesById?.[id]);
    setOutcomesById(outcomes => outcomes ?? {});
    try {
      for (const batch of splitIntoBatches(remainingItems, BATCH_SIZE)) {
        await approveBatch(batch);
      }
    } finally {
      dispatch(api.util.invalidateTags(REQUEST_DEPENDENT_TAGS));
    }
  });

  return {
    approveItems,
    isApproving,
    hasStarted: outcomesById !== null,
    outcomesById: outcomesById ?? {},
  };
}
