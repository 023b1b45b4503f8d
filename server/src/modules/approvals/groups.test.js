import {expect, test} from 'vitest';
import {
  buildTrip,
  createDecidedRequest,
  readAllIds,
  readAllItems,
  sendDecision,
  useRequestTeam,
} from '../requests/test/fixtures.js';

const {backend, team} = useRequestTeam();

const addReport = name =>
  team.addPerson({name, supervisorId: team.supervisor.id});

const submitTrips = (client, count) =>
  Promise.all(
    Array.from({length: count}, (_, index) =>
      client.post('/requests', buildTrip({toPlace: `Client ${index}`})),
    ),
  );

async function listItems() {
  const groups = await readAllItems(team.supervisor, '/approvals/groups');
  return groups.flatMap(({items}) => items);
}

test('the rows keep their order when the first is approved', async () => {
  const people = [team.staff, await addReport('omar'), await addReport('Ben')];
  for (const toPlace of ['Ipoh', 'Melaka', 'Kuantan']) {
    for (const person of people) {
      await person.post('/requests', buildTrip({toPlace}));
    }
  }
  const [firstItem, ...otherItems] = await listItems();
  await sendDecision(team.supervisor, firstItem);
  expect(otherItems).toHaveLength(8);
  expect(await listItems()).toEqual(otherItems);
});

test('a group lists all 84 requests of a person, and includes only those of a short one', async () => {
  const colleague = await addReport('Mei Ling Tan');
  await submitTrips(team.staff, 84);
  const [trip] = await submitTrips(colleague, 1);
  const page = await team.supervisor.get('/approvals/groups');
  expect(page).toMatchObject({
    totalCount: 85,
    items: [
      {
        employeeName: 'Mei Ling Tan',
        items: [{id: trip.id, version: 1, amount: 15, distance: 25}],
        requests: [{id: trip.id, toPlace: 'Client 0'}],
      },
      {employeeName: 'Ravi Kumar', requests: null},
    ],
  });
  expect(page.items[1].items).toHaveLength(84);
  expect(
    await readAllIds(team.supervisor, `/approvals?employeeId=${colleague.id}`),
  ).toEqual([trip.id]);
});

test('only requests that need no review are preselected', async () => {
  const {staff, postRequest, receiptUrl} = team;
  const leave = await createDecidedRequest(team, 'leave');
  const submitTrip = (toPlace, amount, attachments) =>
    postRequest('mileage', {
      toPlace,
      expenses: [{kind: 'toll', amount}],
      attachments,
    });
  const expectedRequests = [
    await postRequest('claim'),
    await submitTrip('Ipoh', 15),
    await submitTrip('Melaka', 15.01, [receiptUrl]),
  ];
  await submitTrip('Kuantan', 15.01);
  await postRequest('punch_correction');
  await postRequest('overtime', {startTime: '16:00'});
  await staff.post(`/requests/${leave.id}/cancel`, {reason: 'Plans changed'});
  const items = await listItems();
  expect(items).toHaveLength(7);
  expect(items.filter(item => item.isPreselected).map(({id}) => id)).toEqual(
    expectedRequests.map(({id}) => id),
  );
});

test('the type filter takes several types', async () => {
  for (const type of ['overtime', 'claim', 'punch_correction']) {
    await team.postRequest(type);
  }
  expect(
    await team.supervisor.get(
      '/approvals/groups?type=overtime,punch_correction',
    ),
  ).toMatchObject({
    totalCount: 3,
    items: [{items: [{type: 'overtime'}, {type: 'punch_correction'}]}],
  });
});

test('HR sees who has requests over three days old, and filters by approver', async () => {
  const {hr, supervisor, staff} = team;
  await submitTrips(staff, 2);
  backend.clock.set('2026-06-04T08:00:00+08:00');
  await team.postRequest('claim');
  await submitTrips(supervisor, 1);
  expect((await hr.get('/admin/approvers')).items[0].overdueCount).toBe(0);
  backend.clock.set('2026-06-04T08:01:00+08:00');
  expect((await hr.get('/admin/approvers')).items).toMatchObject([
    {approverName: 'Aisha Rahman', requestCount: 3, overdueCount: 2},
    {approverName: 'Hana Idris', requestCount: 1, overdueCount: 0},
  ]);
  expect(
    await hr.get(`/approvals/groups?scope=company&approverId=${supervisor.id}`),
  ).toMatchObject({totalCount: 3, items: [{employeeId: staff.id}]});
});
