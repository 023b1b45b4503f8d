// Each limiter runs callbacks in arrival order, and rejects with a 503 the one
// that has waited for `timeoutMs`.
import {Semaphore, withTimeout} from 'async-mutex';
import {ServiceUnavailableError} from './errors.js';

// For CPU-bound work. A phone abandons an upload after the same time.
const DEFAULT_TIMEOUT_MS = 120_000;

const TIMEOUT_ERROR = new ServiceUnavailableError(
  new Error('Timed out in the queue of a concurrency limiter.'),
);

/** Returns `limit(callback, weight = 1)`. The running weights add up to `capacity` at most. */
export function createLimiter({capacity, timeoutMs = DEFAULT_TIMEOUT_MS}) {
  const semaphore = withTimeout(
    new Semaphore(capacity),
    timeoutMs,
    TIMEOUT_ERROR,
  );
  return (callback, weight) => semaphore.runExclusive(callback, weight);
}

/** Returns `limit(key, callback, weight = 1)`, with one limiter for each `key` in use. */
export function createKeyedLimiter(options) {
  const entries = new Map();
  return async (key, callback, weight) => {
    const entry = entries.get(key) ?? {
      limit: createLimiter(options),
      callCount: 0,
    };
    entries.set(key, entry);
    entry.callCount += 1;
    try {
      return await entry.limit(callback, weight);
    } finally {
      entry.callCount -= 1;
      if (entry.callCount === 0) {
        entries.delete(key);
      }
    }
  };
}

/**
 * Returns `limit(key, callback, weight = 1)`, which runs `capacity` callbacks at
 * once. Those of one `key` weigh `share` at most, so the keys are served round-robin.
 */
export function createFairLimiter({capacity, share, timeoutMs}) {
  const limitKey = createKeyedLimiter({capacity: share, timeoutMs});
  const limitTotal = createLimiter({capacity, timeoutMs});
  return (key, callback, weight) =>
    limitKey(key, () => limitTotal(callback), weight);
}

/**
 * Returns `coalesce(key, callback)`, which runs one callback of a `key` at a time. Calls
 * that wait together get the result of one run, which starts after the last of them arrived.
 */
export function createCoalescer() {
  const limit = createKeyedLimiter({capacity: 1});
  const waitingRuns = new Map();
  return (key, callback) => {
    if (!waitingRuns.has(key)) {
      const closeRun = () =>
        waitingRuns.get(key) === run && waitingRuns.delete(key);
      const run = limit(key, () => {
        closeRun();
        return callback();
      }).finally(closeRun);
      waitingRuns.set(key, run);
    }
    return waitingRuns.get(key);
  };
}
