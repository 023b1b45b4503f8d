import {requestEndpoints} from '../../services/requests.service';
import {useCachedQuery} from '../common/useCachedQuery';

function useYearBalances(params, isNeeded) {
  const {data} = useCachedQuery(requestEndpoints.listLeaveBalances, params, {
    skip: !isNeeded,
  });
  return (isNeeded && data?.items) || [];
}

/**
 * Returns `knownBalances` with those of `startYear` and, if `endYear` is later,
 * of the next year. Without an `employeeId` they are the caller's.
 */
export function useLeaveBalances({
  employeeId,
  startYear,
  endYear,
  knownBalances = [],
}) {
  const isNeeded = year =>
    year <= endYear && !knownBalances.some(balance => balance.year === year);
  return [
    ...knownBalances,
    ...useYearBalances({employeeId, year: startYear}, isNeeded(startYear)),
    ...useYearBalances(
      {employeeId, year: startYear + 1},
      isNeeded(startYear + 1),
    ),
  ];
}
