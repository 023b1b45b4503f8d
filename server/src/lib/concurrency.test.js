import {setImmediate as yieldEventLoop} from 'node:timers/promises';
import {expect, test, vi} from 'vitest';
import {
  createCoalescer,
  createFairLimiter,
  createKeyedLimiter,
} from './concurrency.js';

test('keys are served round-robin', async () => {
  const limit = createFairLimiter({capacity: 1, share: 1});
  const order = [];
  await Promise.all(
    [...'aaaabbc'].map(key =>
      limit(key, async () => {
        order.push(key);
        await yieldEventLoop();
      }),
    ),
  );
  expect(order.join('')).toBe('abcabaa');
});

test('a callback that times out never runs, and a failed one frees its share', async () => {
  const limit = createKeyedLimiter({capacity: 2, timeoutMs: 20});
  const callback = vi.fn(() => 'result');
  let rejectHolder;
  const holder = limit(
    'a',
    () => new Promise((_, reject) => (rejectHolder = reject)),
    2,
  );
  await expect(limit('a', callback)).rejects.toMatchObject({statusCode: 503});

  rejectHolder(new Error('Failed'));
  await expect(holder).rejects.toThrow('Failed');
  expect(await limit('a', callback, 2)).toBe('result');
  expect(callback).toHaveBeenCalledOnce();
});

test('calls share only a run of their key that starts after they arrive', async () => {
  const coalesce = createCoalescer();
  let runCount = 0;
  let rejectFirstRun;
  const firstCall = coalesce(
    'a',
    () => new Promise((_, reject) => (rejectFirstRun = reject)),
  );
  await yieldEventLoop();
  const countRun = () => ++runCount;
  const laterCalls = [coalesce('a', countRun), coalesce('a', countRun)];
  expect(await coalesce('b', countRun)).toBe(1);

  rejectFirstRun(new Error('Failed'));
  await expect(firstCall).rejects.toThrow('Failed');
  expect(await Promise.all(laterCalls)).toEqual([2, 2]);
  expect(await coalesce('a', countRun)).toBe(3);
});
