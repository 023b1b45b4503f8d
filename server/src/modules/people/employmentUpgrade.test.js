import {startUpgradedServer} from '@tallyday/dev/upgrade/upgradedServer.js';
import {readFixtureJson} from '@tallyday/dev/upgrade/fixtureFiles.js';
import {afterAll, beforeAll, expect, test} from 'vitest';

const {people} = readFixtureJson('1.0.0', 'index.json');

const createRange = ([start, end = null]) => ({
  startDate: `2026-${start}`,
  endDate: end && `2026-${end}`,
});

// The fixture's pay is locked up to May. Each row overwrites one of its people.
const CASES = [
  {
    title: 'a return',
    key: 'returner',
    join: '04-01',
    last: '06-30',
    gaps: [['04-22', '05-19']],
    expected: [
      ['04-01', '04-21'],
      ['05-20', '06-30'],
    ],
  },
  {
    title: 'a last day corrected in an unlocked month',
    key: 'staff',
    join: '04-01',
    last: '06-12',
    gaps: [['06-06', '06-16']],
    expected: [['04-01', '06-12']],
  },
  {
    title: 'a last day corrected in a locked month',
    key: 'leaver',
    join: '04-01',
    last: '05-20',
    gaps: [['05-15', '05-24']],
    expected: [['04-01', '05-14']],
  },
  {
    title: 'someone who never started',
    key: 'joiner',
    join: '08-03',
    last: '06-17',
    gaps: [],
    expected: [['08-03', '06-17']],
  },
];

let backend;
beforeAll(async () => {
  const statements = CASES.map(
    ({key, join, last, gaps}) => `
      UPDATE employee SET active = false, join_date = '2026-${join}', termination_date = '2026-${last}',
        employment_gaps = '${JSON.stringify(gaps.map(createRange))}'
      WHERE id = '${people[key].id}';`,
  );
  backend = await startUpgradedServer('1.0.0', {setUpSql: statements.join('')});
});
afterAll(() => backend?.close());

test.each(CASES)('$title becomes periods', async ({key, expected}) => {
  expect(
    await backend.clients.hr.get(`/admin/people/${people[key].id}`),
  ).toMatchObject({
    active: false,
    employmentPeriods: expected.map(createRange),
  });
});
