import {expect, onTestFinished, test} from 'vitest';
import {createApiClient} from '../apiClient.js';
import {startTestServer} from '../testing/testServer.js';
import {createDemoCompany} from './createDemoCompany.js';
import {DEMO_LOGINS, DEMO_PASSWORD} from './demoData.js';

test.each(['2026-03-01T00:05:00+08:00', '2026-08-31T23:55:00+08:00'])(
  'at %s the demo has a locked month and requests to approve',
  async instant => {
    const backend = await startTestServer();
    onTestFinished(backend.close);
    backend.clock.set(instant);
    await createDemoCompany(backend);
    const supervisor = createApiClient(
      backend.server,
      await backend.anonymous.post('/auth/login', {
        email: DEMO_LOGINS.Supervisor,
        password: DEMO_PASSWORD,
      }),
    );
    expect((await supervisor.get('/payslips')).items).toHaveLength(1);
    const {items} = await supervisor.get('/approvals');
    expect(items.map(request => request.type)).toEqual(
      expect.arrayContaining(['mileage', 'overtime', 'leave']),
    );
  },
);
