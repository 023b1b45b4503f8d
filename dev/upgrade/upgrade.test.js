import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import sql from 'sql-template-tag';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {
  getFixturePath,
  hashMigration,
  maskGeneratedIds,
  readFixtureJson,
  readFixtureLines,
  RELEASES,
} from './fixtureFiles.js';
import {INTENDED_CHANGES} from './intendedChanges.js';
import {listDifferences} from './recordedFields.js';
import {runNextPayRuns} from './scenarios.js';
import {startUpgradedServer} from './upgradedServer.js';

async function startIsolatedServer(release) {
  const backend = await startUpgradedServer(release);
  onTestFinished(backend.close);
  return backend;
}

describe.each(RELEASES)('data written by %s', release => {
  const index = readFixtureJson(release, 'index.json');
  const reads = readFixtureLines(release, 'reads.jsonl');

  test.each(Object.entries(index.migrationHashes))(
    '%s has its released hash',
    (fileName, hash) => {
      expect(hashMigration(fileName)).toBe(hash);
    },
  );

  describe('reads', () => {
    let backend;
    beforeAll(async () => {
      backend = await startUpgradedServer(release);
    });
    afterAll(() => backend?.close());

    test.each([...new Set(reads.map(read => read.caller))])(
      '%s receives the recorded responses',
      async caller => {
        const differences = [];
        for (const {url, response} of reads.filter(
          read => read.caller === caller,
        )) {
          const actual = await backend.clients[caller].send('GET', url);
          differences.push(
            ...listDifferences(
              actual,
              response,
              `${caller} GET ${url} `,
              INTENDED_CHANGES[release],
            ),
          );
        }
        expect(differences).toEqual([]);
      },
    );

    test('every photo downloads unchanged', async () => {
      const directory = getFixturePath(
        release,
        'uploads',
        index.people.hr.companyId,
      );
      expect(await readdir(directory)).toHaveLength(index.uploads.length);
      for (const {caller, id} of index.uploads) {
        const {rawBody} = await backend.clients[caller].send(
          'GET',
          `/uploads/${id}`,
        );
        expect(rawBody).toEqual(
          await readFile(path.join(directory, `${id}.jpg`)),
        );
      }
    });
  });

  test('the next pay runs have the recorded lines', async () => {
    const payRuns = await runNextPayRuns(await startIsolatedServer(release));
    const recorded = Object.fromEntries(
      readFixtureLines(release, 'payRuns.jsonl'),
    );
    expect(
      listDifferences(
        maskGeneratedIds(release, payRuns),
        recorded,
        '$',
        INTENDED_CHANGES[release],
      ),
    ).toEqual([]);
  });

  test('a retry of every stored idempotency key returns its record', async () => {
    const {clients} = await startIsolatedServer(release);
    // An inactive person cannot sign in to retry.
    await clients.hr.patch(`/admin/people/${clients.leaver.id}`, {
      active: true,
    });
    for (const {caller, url, body, id} of readFixtureLines(
      release,
      'idempotentWrites.jsonl',
    )) {
      const response = await clients[caller].send('POST', url, body);
      expect
        .soft(
          [response.status, response.body.id],
          `POST ${url} ${JSON.stringify(body)}`,
        )
        .toEqual([200, id]);
    }
  });

  test('the session, the password and the invitation authenticate, and a leaver does not', async () => {
    const {anonymous} = await startIsolatedServer(release);
    const {people, ids, password, invitationCode} = index;
    const {id, email, refreshToken} = people.staff;
    expect(await anonymous.post('/auth/refresh', {refreshToken})).toMatchObject(
      {employee: {id}},
    );
    expect(
      await anonymous.post('/auth/login', {email, password}),
    ).toMatchObject({employee: {id}});
    expect(
      await anonymous.post('/auth/set-password', {
        token: invitationCode,
        password,
      }),
    ).toMatchObject({employee: {id: ids.invitee}});
    expect(
      await anonymous.send('POST', '/auth/login', {
        email: people.leaver.email,
        password,
      }),
    ).toMatchObject({status: 401});
  });
});

test('the draft pay run of 1.0.0 is stale only where a rule changes its amounts', async () => {
  const {clients, database, index} = await startIsolatedServer('1.0.0');
  const sendLock = () =>
    clients.hr.send('POST', `/admin/pay-runs/${index.ids.juneRun}/lock`, {
      version: 1,
    });
  expect((await sendLock()).body.code).toBe('pay_run_stale');

  const mayRate = {
    type: 'overtime',
    date: '2026-05-18',
    baseSalary: 3300,
    monthlyAllowances: 200,
    monthlyWorkDays: 22,
    dailyWorkMinutes: 495,
    dailyRate: 150,
    hourlyRate: 18.1818,
  };
  await database.queryRows(sql`
      UPDATE pay_line SET overtime_pay = 147.33, net = 3930.15, item_rates = ${JSON.stringify([mayRate])}
      WHERE pay_run_id = ${index.ids.juneRun} AND employee_id = ${clients.staff.id}`);
  await clients.hr.post(
    `/requests/${index.ids.leaveAcrossWorkWeekChange}/cancel`,
    {
      reason: 'Works that Saturday',
      startDate: '2026-06-27',
      endDate: '2026-06-27',
    },
  );
  expect((await sendLock()).body.status).toBe('locked');
});

test('the draft pay run of 2.0.0 locks without a rerun', async () => {
  const {clients, index} = await startIsolatedServer('2.0.0');
  expect(
    await clients.hr.post(`/admin/pay-runs/${index.ids.juneRun}/lock`, {
      version: 1,
    }),
  ).toMatchObject({status: 'locked'});
});
