import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

const FIRST_DELAY_MS = 1000;

/** Refetches `query` while one of `people` has a queued invitation, at doubling intervals: it can wait for days. */
export function useInvitationPolling({refetch}, people) {
  const isPolling =
    useIsFocused() &&
    people.some(person => person?.invitationStatus === 'queued');
  useEffect(() => {
    let timer;
    function scheduleRefetch(delayMs) {
      timer = setTimeout(() => {
        refetch();
        scheduleRefetch(2 * delayMs);
      }, delayMs);
    }
    if (isPolling) {
      scheduleRefetch(FIRST_DELAY_MS);
    }
    return () => clearTimeout(timer);
  }, [isPolling, refetch]);
}
