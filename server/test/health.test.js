import {expect, test} from 'vitest';
import {expectError} from '../../dev/testing/assertions.js';
import {useTestServer} from '../../dev/testing/useTestServer.js';

const backend = useTestServer({variables: {LOG_LEVEL: 'silent'}});

test('/health answers 503 when its connection stops answering, then recovers', async () => {
  // As on a network that drops packets, the reply never arrives.
  backend.database.client.once('acquire', client =>
    client.connection.stream.pause(),
  );
  expectError(
    await backend.anonymous.send('GET', '/health'),
    503,
    'service_unavailable',
  );
  expect((await backend.anonymous.send('GET', '/health')).status).toBe(200);
});
