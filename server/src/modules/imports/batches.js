import {setImmediate} from 'node:timers/promises';

const BATCH_SIZE = 100;

/** Yields `items` in batches, and lets the event loop serve other requests between them. */
export async function* iterateBatches(items) {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    await setImmediate();
    yield items.slice(index, index + BATCH_SIZE);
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
