import {useState, useSyncExternalStore} from 'react';

function createStateStore(initialState) {
  let state = initialState;
  const listeners = new Set();
  return {
    getState: () => state,
    setState(update) {
      state = typeof update === 'function' ? update(state) : update;
      listeners.forEach(notify => notify());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Like `useState`, but an update interrupts a background render instead of waiting for it. */
export function useSyncState(initialState) {
  const [store] = useState(() => createStateStore(initialState));
  return [
    useSyncExternalStore(store.subscribe, store.getState),
    store.setState,
  ];
}
