// Bulk work, such as a pay run or an export, runs in slices on the thread that serves
// every company. A short call needs several turns of the event loop, and without
// priority it would wait for a slice in each.
import {
  setTimeout as sleep,
  setImmediate as yieldEventLoop,
} from 'node:timers/promises';
import {splitIntoBatches} from '@tallyday/domain/common/collections';

// About the duration of a punch. It is also the most that one slice is delayed.
const PRIORITY_MS = 6;

const BATCH_SIZE = 25;

let priorityEndTime = 0;

/** Gives a call that has just arrived priority over bulk work. */
export function prioritizeCall() {
  priorityEndTime = performance.now() + PRIORITY_MS;
}

/** Precedes each slice of bulk work. */
export async function yieldToCalls() {
  await yieldEventLoop();
  const remainingMs = priorityEndTime - performance.now();
  if (remainingMs > 0) {
    await sleep(remainingMs);
  }
}

/** Yields `items` in batches, each of which is a slice. */
export async function* iterateBatches(items, batchSize = BATCH_SIZE) {
  for (const batch of splitIntoBatches(items, batchSize)) {
    await yieldToCalls();
    yield batch;
  }
}

/** Concatenates the arrays that `mapBatch` returns for the batches of `items`. */
export async function mapBatches(items, mapBatch) {
  const results = [];
  for await (const batch of iterateBatches(items)) {
    results.push(...(await mapBatch(batch)));
  }
  return results;
}
