import {expectFieldError} from '@tallyday/dev/testing/assertions.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {beforeEach, expect, test} from 'vitest';
import {lockEmployee} from '../../lib/locks.js';
import {createTermsFixture} from '../terms/test/termsFixture.js';

const NOTICE = {terminationDate: '2026-06-30'};
const NIGHT_HOURS = {workStart: '22:00', workEnd: '06:00'};

const backend = useTestServer();

let fixture;
beforeEach(async () => {
  fixture = await createTermsFixture(backend);
});

const sendPunch = (kind, deviceTime = backend.clock.now()) =>
  fixture.staff.send('POST', '/attendance', {kind, deviceTime});

async function hasAccessAt(monthDay, time, client = fixture.staff) {
  fixture.setDate(monthDay, time);
  return (await client.send('GET', '/home')).status === 200;
}

test('a night worker clocks out of the last shift, also from the outbox', async () => {
  const {hr, staff, editPerson, getPerson, setDate} = fixture;
  await editPerson(staff, {...NIGHT_HOURS, ...NOTICE});
  setDate('06-30', '22:00');
  await sendPunch('in');
  setDate('07-01', '08:30');
  expect((await hr.send('GET', '/dashboard')).status).toBe(200);
  expect((await hr.send('GET', '/team')).status).toBe(200);
  expect(
    (await sendPunch('out', '2026-07-01T06:02:00+08:00')).body,
  ).toMatchObject({kind: 'out', workDate: '2026-06-30'});
  setDate('07-01', '09:00');
  expect(await getPerson(staff)).toMatchObject({active: false, ...NOTICE});
});

test.each([
  [NIGHT_HOURS, ['07-01', '08:59'], ['07-01', '09:00']],
  [
    {workStart: '15:00', workEnd: '23:30'},
    ['07-01', '02:29'],
    ['07-01', '02:30'],
  ],
  [{...NIGHT_HOURS, workDays: [1]}, ['06-30', '23:59'], ['07-01', '00:00']],
])(
  'with %j, access holds at %j and has ended at %j',
  async (schedule, lastMinute, end) => {
    await fixture.editPerson(fixture.staff, {...schedule, ...NOTICE});
    expect(await hasAccessAt(...lastMinute)).toBe(true);
    expect(await hasAccessAt(...end)).toBe(false);
  },
);

test('the last shift starts no new day, extends nobody else and locks no company', async () => {
  const {staff, addPerson, editPerson} = fixture;
  const dayWorker = await addPerson();
  await editPerson(staff, {...NIGHT_HOURS, ...NOTICE});
  await editPerson(dayWorker, NOTICE);
  expect(await hasAccessAt('07-01', '08:00', dayWorker)).toBe(false);
  expectFieldError(await sendPunch('in'), 'deviceTime');
  await backend.database.runTransaction(async transaction => {
    await lockEmployee(transaction, staff.companyId, dayWorker.id);
    expect(await hasAccessAt('07-01', '08:00')).toBe(true);
  });
});

test('the last shift survives an unrelated edit, but not a deactivation', async () => {
  const {staff, editPerson, setDate} = fixture;
  await editPerson(staff, {...NIGHT_HOURS, ...NOTICE});
  setDate('07-01', '02:00');
  expect((await editPerson(staff, {staffNumber: '17'})).active).toBe(true);
  expect(await editPerson(staff, {active: false})).toMatchObject({
    active: false,
    ...NOTICE,
  });
  expect(await hasAccessAt('07-01', '02:00')).toBe(false);
});
