import {setImmediate as yieldEventLoop} from 'node:timers/promises';
import {expect, onTestFinished, test, vi} from 'vitest';
import {mapBatches, prioritizeCall, yieldToCalls} from './bulkWork.js';

test('a slice waits for a call that has just arrived', async () => {
  const clockSpy = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => clockSpy.mockRestore());
  const order = [];
  prioritizeCall();
  const slice = yieldToCalls().then(() => order.push('slice'));
  setTimeout(() => order.push('call'), 3);
  await slice;
  expect(order).toEqual(['call', 'slice']);
});

test('bulk work completes, in order, while calls arrive without a pause', async () => {
  const items = Array.from({length: 110}, (_, index) => index);
  let results;
  mapBatches(items, batch => batch).then(value => (results = value));
  while (!results) {
    prioritizeCall();
    await yieldEventLoop();
  }
  expect(results).toEqual(items);
});
