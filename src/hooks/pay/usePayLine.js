import {useSelector} from 'react-redux';
import {payEndpoints} from '../../services/pay.service';
import {selectSnapshot} from '../../store/snapshotsSlice';
import {useCachedQuery} from '../common/useCachedQuery';

/**
 * Queries one pay line. A payslip is immutable, so its copy in the cached list
 * serves until the response arrives, and while offline.
 */
export function usePayLine({id, payRunId}) {
  const query = useCachedQuery(payEndpoints.getPayLine, {id, payRunId});
  const listSnapshot = useSelector(state =>
    selectSnapshot(state, payEndpoints.listPayslips.name),
  );
  const listedLine = listSnapshot?.data.pages[0].items.find(
    line => line.id === id,
  );
  return !query.data && listedLine
    ? {
        ...query,
        data: listedLine,
        selectRequestedAt: () => listSnapshot.requestedAt,
      }
    : query;
}
