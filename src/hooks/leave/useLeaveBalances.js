import {getYear} from '@tallyday/domain/common/dates';
import {accountEndpoints} from '../../services/account.service';
import {requestEndpoints} from '../../services/requests.service';
import {useCachedQuery} from '../common/useCachedQuery';

// Home's snapshot has this year's balances, so they are there offline too.
function useYearBalances(year, homeBalances) {
  const isOnHome = homeBalances.some(balance => balance.year === year);
  const {data} = useCachedQuery(
    requestEndpoints.listLeaveBalances,
    {year},
    {skip: isOnHome},
  );
  return isOnHome ? homeBalances : (data?.items ?? []);
}

/** Returns the caller's balances for the years of `startDate` and `endDate`. */
export function useLeaveBalances({startDate, endDate}) {
  const homeBalances =
    useCachedQuery(accountEndpoints.getHome).data?.leaveBalances ?? [];
  const startBalances = useYearBalances(getYear(startDate), homeBalances);
  const endBalances = useYearBalances(getYear(endDate), homeBalances);
  return [...new Set([...startBalances, ...endBalances])];
}
