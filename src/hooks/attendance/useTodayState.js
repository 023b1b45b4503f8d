import {
  deriveTodayState,
  listHomeRecords,
} from '@tallyday/domain/attendance/todayState';
import {getInstantDate} from '@tallyday/domain/common/format';
import {useEffect, useRef} from 'react';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useOutboxPunches} from './useOutboxPunches';

function buildTodayState(home, outboxPunches, {now, zone, today}) {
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
  const state = deriveTodayState(home, outboxPunches, zone, now);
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
  const state = buildTodayState(home, outboxPunches, useCompanyClock());

  const previousDateRef = useRef(state.date);
  useEffect(() => {
    if (previousDateRef.current !== state.date) {
      previousDateRef.current = state.date;
      refetch();
    }
  }, [state.date, refetch]);

  return state;
}
