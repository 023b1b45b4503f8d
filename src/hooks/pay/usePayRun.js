import {useState} from 'react';
import {payEndpoints} from '../../services/pay.service';
import {showSuccessToast} from '../../utils/ui/toast';
import {useAction} from '../common/useAction';
import {useCachedQuery} from '../common/useCachedQuery';

// The refetched runs make the screen explain these conflicts, so they need no toast.
const EXPLAINED_CONFLICTS = ['pay_run_locked', 'pay_run_out_of_order'];

/**
 * Returns the `run` of `month` with its `query` and actions. `isStale` is true
 * from a `pay_run_stale` answer until the month is run again.
 */
export function usePayRun(month) {
  const query = useCachedQuery(payEndpoints.getPayMonth, month);
  const {isFetching} = payEndpoints.getPayMonth.useQueryState(month);
  const run = query.data?.run;
  const [sendRun, runResult] = payEndpoints.runPayMonth.useMutation();
  const [sendLock] = payEndpoints.lockPayRun.useMutation();
  const [sendDiscard] = payEndpoints.discardPayRun.useMutation();
  const [staleMonth, setStaleMonth] = useState(null);
  const clearStaleMonth = () =>
    setStaleMonth(current => (current === month ? null : current));

  const [calculateRun, isSending] = useAction(async () => {
    await sendRun(month).unwrap();
    clearStaleMonth();
    if (run) {
      showSuccessToast('The draft is up to date');
    }
  });

  async function lockRun({id, version}) {
    try {
      await sendLock({id, version}).unwrap();
      showSuccessToast('Payslips published');
    } catch (error) {
      if (error.code === 'pay_run_stale') {
        setStaleMonth(month);
      } else if (!EXPLAINED_CONFLICTS.includes(error.code)) {
        throw error;
      }
    }
  }

  async function discardRun({id}) {
    await sendDiscard(id).unwrap();
    clearStaleMonth();
    runResult.reset();
    showSuccessToast('Draft discarded');
  }

  const isLoadingNewVersion =
    isFetching &&
    runResult.data?.month === month &&
    runResult.data.version > (run?.version ?? 0);
  return {
    query,
    run,
    calculateRun,
    lockRun,
    discardRun,
    isCalculating: isSending || isLoadingNewVersion,
    isStale: staleMonth === month,
  };
}
