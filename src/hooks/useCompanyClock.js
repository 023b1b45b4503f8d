import {createZone} from '@tallyday/domain/zone';
import {millisecondsInMinute, millisecondsInSecond} from 'date-fns/constants';
import {useMemo, useSyncExternalStore} from 'react';
import {useProfile} from './useProfile';

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, millisecondsInSecond);
  return () => clearInterval(timer);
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
