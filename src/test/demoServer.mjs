// Serves the demo company until the parent process disconnects. It is a separate
// process because Jest cannot load the server's ES modules.
import {once} from 'node:events';
import process from 'node:process';
import {createDemoCompany} from '../../dev/demo/createDemoCompany.js';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/demo/demoData.js';
import {startTestServer} from '../../dev/testing/testServer.js';

const INSTANT = '2026-06-10T10:00:00+08:00';

const disconnection = once(process, 'disconnect');
const backend = await startTestServer();
try {
  backend.clock.set(INSTANT);
  await createDemoCompany(backend);
  const {accessToken, refreshToken, employee} = await backend.anonymous.post(
    '/auth/login',
    {email: DEMO_LOGINS.HR, password: DEMO_PASSWORD},
  );
  process.send({
    apiUrl: await backend.server.listen({host: '127.0.0.1', port: 0}),
    instant: INSTANT,
    hrTokens: {employeeId: employee.id, accessToken, refreshToken},
  });
  await disconnection;
} finally {
  await backend.close();
}
