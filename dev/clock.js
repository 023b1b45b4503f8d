/** A server clock that `set(instant)` freezes and `reset()` returns to real time. */
export function createAdjustableClock() {
  let frozenInstant = null;
  return {
    now: () => new Date(frozenInstant ?? Date.now()),
    set(instant) {
      frozenInstant = instant;
    },
    reset() {
      frozenInstant = null;
    },
  };
}
