import {expect, test} from 'vitest';
import {cancelRequest} from '../cancellation/test/cancellationCalls.js';
import {
  sendDecision,
  sendWithdrawal,
  readAllItems,
  useRequestTeam,
} from '../requests/test/fixtures.js';

const {team} = useRequestTeam();

const addReport = name =>
  team.addPerson({name, supervisorId: team.supervisor.id});

const bookLeave = (client, startDay, endDay, fields) =>
  client.post(
    '/requests',
    team.buildBody('leave', {
      startDate: `2026-06-${startDay}`,
      endDate: `2026-06-${endDay}`,
      ...fields,
    }),
  );

const getAlsoOff = async (client, {id}) =>
  (await client.get(`/requests/${id}`)).alsoOff;

test('the approver sees who else is off when three of four technicians ask for one week', async () => {
  const {staff, supervisor, hr} = team;
  const omar = await addReport('Omar Idris');
  const approved = await bookLeave(omar, '05', '09');
  await sendDecision(supervisor, approved);
  const pending = await bookLeave(await addReport('Siva Pillai'), '10', '12');
  await bookLeave(await addReport('Chloe Wong'), '15', '16');
  await bookLeave(await team.addPerson({supervisorId: hr.id}), '08', '12');
  const leave = await bookLeave(staff, '08', '12');

  expect(await getAlsoOff(supervisor, leave)).toEqual([
    {
      id: approved.id,
      employeeId: omar.id,
      employeeName: 'Omar Idris',
      startDate: '2026-06-08',
      endDate: '2026-06-09',
      days: 2,
      isPending: false,
    },
    expect.objectContaining({id: pending.id, days: 3, isPending: true}),
  ]);
  expect(await getAlsoOff(hr, leave)).toHaveLength(2);
  expect(await getAlsoOff(staff, leave)).toEqual([]);
  const {items} = await supervisor.get('/approvals');
  expect(items.find(({id}) => id === leave.id).alsoOffNames).toEqual([
    'Omar Idris',
    'Siva Pillai',
  ]);

  await cancelRequest(supervisor, approved, {startDate: '2026-06-08'});
  expect(await getAlsoOff(supervisor, leave)).toMatchObject([{id: pending.id}]);
});

test('the other half of a day does not overlap', async () => {
  const bookHalf = (client, halfDayPart) =>
    bookLeave(client, '08', '08', {halfDay: true, halfDayPart});
  await bookHalf(await addReport('Omar Idris'), 'second');
  await bookHalf(await addReport('Siva Pillai'), 'first');
  expect(
    await getAlsoOff(team.supervisor, await bookHalf(team.staff, 'first')),
  ).toMatchObject([{employeeName: 'Siva Pillai', days: 0.5}]);
});

test('people without a supervisor are compared with each other', async () => {
  await bookLeave(team.staff, '08', '08');
  await bookLeave(await team.addPerson(), '08', '08');
  const leave = await bookLeave(team.supervisor, '08', '08');
  expect(await getAlsoOff(team.hr, leave)).toMatchObject([
    {employeeName: 'Mei Ling Tan'},
  ]);
  expect(await getAlsoOff(team.supervisor, leave)).toEqual([]);
});

test("the team's next two weeks list pending and approved leave, by first date", async () => {
  const {staff, supervisor, hr} = team;
  await bookLeave(staff, '12', '19');
  await sendDecision(supervisor, await bookLeave(staff, '01', '02'));
  await sendWithdrawal(staff, await bookLeave(staff, '04', '04'));
  await bookLeave(staff, '22', '22');
  await bookLeave(supervisor, '03', '03');
  expect(await readAllItems(supervisor, '/team/leave')).toMatchObject([
    {startDate: '2026-06-01', endDate: '2026-06-02', isPending: false},
    {startDate: '2026-06-12', endDate: '2026-06-19', days: 6, isPending: true},
  ]);
  expect(await readAllItems(hr, '/team/leave')).toHaveLength(3);
});
