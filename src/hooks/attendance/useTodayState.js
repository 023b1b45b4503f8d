import {
  deriveTodayState,
  listHomeRecords,
} from '@tallyday/domain/attendance/todayState';
import {getInstantDate} from '@tallyday/domain/common/format';
import {useEffect, useRef} from 'react';
import {useIsPreloaded} from '../common/useIsPreloaded';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useOutboxPunches} from './useOutboxPunches';
import {usePendingCorrections} from './usePendingCorrections';

function buildTodayState(
  home,
  outboxPunches,
  pendingCorrections,
  {now, zone, today},
) {
  if (!home) {
    return {
      date: today,
      day: null,
      nextPunchKind: null,
      punches: outboxPunches.filter(
        punch => getInstantDate(punch.deviceTime) === today,
      ),
    };
  }
  const state = deriveTodayState(
    home,
    {unlistedPunches: outboxPunches, pendingCorrections},
    zone,
    now,
  );
  return {...state, day: home.today.date === state.date ? home.today : null};
}

/**
 * Returns the result of `deriveTodayState` for `homeQuery` and the outbox.
 * `day` is the server's day, or null if the cache is from another date.
 * With no cache, `nextPunchKind` is null.
 */
export function useTodayState(homeQuery) {
  const {data: home, refetch} = homeQuery;
  const outboxPunches = useOutboxPunches(
    homeQuery,
    home && listHomeRecords(home),
  );
  const pendingCorrections = usePendingCorrections(homeQuery, {isOwn: true});
  const state = buildTodayState(
    home,
    outboxPunches,
    pendingCorrections,
    useCompanyClock(),
  );

  const isPreloaded = useIsPreloaded();
  const previousDateRef = useRef(state.date);
  useEffect(() => {
    if (!isPreloaded && previousDateRef.current !== state.date) {
      previousDateRef.current = state.date;
      refetch();
    }
  }, [state.date, refetch, isPreloaded]);

  return state;
}
