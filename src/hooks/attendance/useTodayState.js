import {deriveTodayState} from '@tallyday/domain/attendance/todayState';
import {useEffect, useRef} from 'react';
import {
  listCountedTimes,
  mergeDayPunches,
} from '../../utils/attendance/outboxPunches';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useOutboxPunches} from './useOutboxPunches';

function buildTodayState(home, outboxPunches, {now, zone, today}) {
  if (!home) {
    return {
      date: today,
      day: null,
      nextPunchKind: null,
      punches: outboxPunches.filter(punch => punch.workDate === today),
    };
  }
  const state = deriveTodayState(
    home,
    listCountedTimes(outboxPunches),
    zone,
    now,
  );
  const day = home.today.date === state.date ? home.today : null;
  return {
    ...state,
    day,
    punches: mergeDayPunches(state.date, day?.records ?? [], outboxPunches),
  };
}

/**
 * Returns the result of `deriveTodayState` for `homeQuery` and the outbox.
 * `punches` also has the voided and refused ones. `day` is the server's day, or
 * null if the cache is from another date. With no cache, `nextPunchKind` is null.
 */
export function useTodayState(homeQuery) {
  const {data: home, refetch} = homeQuery;
  const outboxPunches = useOutboxPunches(homeQuery, home?.today.records);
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
