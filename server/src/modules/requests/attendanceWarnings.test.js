import {expect, test} from 'vitest';
import {
  addStatedPunch,
  NIGHT_SCHEDULE,
  toInstant,
  voidPunch,
} from '../attendance/test/helpers.js';
import {createDecidedRequest} from './test/fixtures.js';
import {useWarningTeam} from './test/warningFixture.js';

const {team, setTime, sendPunches, expectWarnings} = useWarningTeam();

const TUESDAY = '2026-06-02';
const ABSENT = ['absent_on_date'];
const UNCLOCKED = ['overtime_exceeds_punches'];

const workMonday = () => sendPunches('in 06-01 08:55', 'out 06-01 17:05');
const getDetail = ({id}) => team.supervisor.get(`/requests/${id}`);

test.each(['mileage', 'overtime'])(
  'a %s is warned of when its date becomes an absence, until a late punch arrives',
  async type => {
    await workMonday();
    setTime('06-02 16:59');
    const request = await team.postRequest(type, {date: TUESDAY, km: 480});
    await expectWarnings(request, []);
    setTime('06-02 17:00');
    await expectWarnings(request, ABSENT);
    const punch = await team.staff.post('/attendance', {
      kind: 'in',
      deviceTime: toInstant('06-02 09:00'),
    });
    await expectWarnings(request, []);
    await voidPunch(team.supervisor, punch);
    await expectWarnings(request, ABSENT);
    await addStatedPunch(team.supervisor, team.staff, 'in', '06-02 09:05');
    await expectWarnings(request, []);
  },
);

test('absent_on_date needs a punch in the 30 days before, and a working day', async () => {
  await workMonday();
  setTime('07-03 09:00');
  for (const [date, codes] of [
    ['2026-06-06', []],
    ['2026-07-01', ABSENT],
    ['2026-07-02', []],
  ]) {
    await expectWarnings(await team.postRequest('mileage', {date}), codes);
  }
});

test('half a day of leave leaves an absence, and a holiday or a rest day does not', async () => {
  await workMonday();
  setTime('06-03 09:00');
  const trip = await team.postRequest('mileage', {date: TUESDAY});
  await createDecidedRequest(team, 'leave', {
    startDate: TUESDAY,
    endDate: TUESDAY,
    halfDay: true,
    halfDayPart: 'second',
  });
  await expectWarnings(trip, ABSENT);
  const {id} = await team.hr.post('/admin/holidays', {
    date: TUESDAY,
    name: 'Company day',
  });
  await expectWarnings(trip, []);
  await team.hr.send('DELETE', `/admin/holidays/${id}`);
  await expectWarnings(trip, ABSENT);
  await team.hr.patch(`/admin/people/${team.staff.id}`, {
    workDays: [1, 3],
    effectiveDate: TUESDAY,
  });
  await expectWarnings(trip, []);
});

test('overtime to 22:00 exceeds a 17:05 clock-out, until punches cover all but 30 minutes', async () => {
  await sendPunches('in 06-01 08:55');
  const overtime = await team.postRequest('overtime', {
    startTime: '17:00',
    endTime: '22:00',
  });
  await expectWarnings(overtime, []);
  await sendPunches('out 06-01 17:05');
  await expectWarnings(overtime, UNCLOCKED);
  expect((await getDetail(overtime)).warnings[0].message).toBe(
    "4 h 55 min of this is outside that day's punches. The last clock-out was at 17:05.",
  );
  await sendPunches('in 06-01 17:25', 'out 06-01 21:49');
  await expectWarnings(overtime, UNCLOCKED);
  await sendPunches('out 06-01 21:50');
  await expectWarnings(overtime, []);
});

test("overtime after a night shift is covered by that shift's punches", async () => {
  await team.hr.patch(`/admin/people/${team.staff.id}`, NIGHT_SCHEDULE);
  await sendPunches(
    'in 06-01 22:00',
    'out 06-02 08:00',
    'in 06-02 22:00',
    'out 06-03 06:00',
  );
  const overtime = await team.postRequest('overtime', {
    date: TUESDAY,
    startTime: '06:00',
    endTime: '08:00',
  });
  await expectWarnings(overtime, []);
});

test.each(['mileage', 'overtime'])(
  'the detail of a %s has the counted punches of its date',
  async type => {
    const request = await team.postRequest(type);
    expect(await getDetail(request)).not.toHaveProperty('dayPunches');
    await sendPunches(
      'in 06-01 08:35',
      'in 06-01 08:40',
      'out 06-01 17:10',
      'in 06-03 09:00',
    );
    expect((await getDetail(request)).dayPunches).toEqual([
      {kind: 'in', deviceTime: '2026-06-01T08:35:00.000+08:00'},
      {kind: 'out', deviceTime: '2026-06-01T17:10:00.000+08:00'},
    ]);
    const unpunched = await team.postRequest(type, {date: TUESDAY});
    expect((await getDetail(unpunched)).dayPunches).toEqual([]);
  },
);
