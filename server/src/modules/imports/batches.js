import {setImmediate} from 'node:timers/promises';
import {splitIntoBatches} from '@tallyday/domain/common/collections';

const BATCH_SIZE = 25;

/** Yields `items` in batches, and lets the event loop serve other requests between them. */
export async function* iterateBatches(items) {
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    await setImmediate();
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
