import {randomUUID} from 'node:crypto';

export function sendPunch(client, now = new Date()) {
  return client.send('POST', '/attendance', {
    deviceTime: now.toISOString(),
    idempotencyKey: randomUUID(),
  });
}

/** Starts `count` calls at once. `statuses` grows as they are answered, and `completion` resolves with their set. */
export function startCalls(count, sendCall) {
  const statuses = [];
  const calls = Array.from({length: count}, async (_, index) => {
    statuses.push((await sendCall(index)).status);
  });
  return {
    statuses,
    firstResponse: Promise.race(calls),
    completion: Promise.all(calls).then(() => new Set(statuses)),
  };
}
