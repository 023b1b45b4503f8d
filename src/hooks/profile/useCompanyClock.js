import {createZone} from '@tallyday/domain/common/zone';
import {millisecondsInMinute, millisecondsInSecond} from 'date-fns/constants';
import {useMemo, useSyncExternalStore} from 'react';
import {useProfile} from './useProfile';

// Every row of a list reads the clock, so the subscribers share one timer.
const listeners = new Set();
let timer;

function subscribeToClock(listener) {
  if (listeners.add(listener).size === 1) {
    timer = setInterval(
      () => listeners.forEach(notify => notify()),
      millisecondsInSecond,
    );
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

function getCurrentMinute() {
  return Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;
}

/**
 * Returns `now` (a timestamp that advances each minute), the company's `zone` at
 * the last offset that the server sent, and `today` in it.
 */
export function useCompanyClock() {
  const {utcOffsetMinutes} = useProfile().company;
  const now = useSyncExternalStore(subscribeToClock, getCurrentMinute);
  const zone = useMemo(
    () => createZone(() => utcOffsetMinutes),
    [utcOffsetMinutes],
  );
  return {now, zone, today: zone.getDate(now)};
}
