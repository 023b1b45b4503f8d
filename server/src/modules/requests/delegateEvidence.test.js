import {beforeEach, expect, test} from 'vitest';
import {sendDecision} from './test/fixtures.js';
import {useWarningTeam} from './test/warningFixture.js';

const {team, sendPunches} = useWarningTeam();

let delegate;

beforeEach(async () => {
  delegate = await team.addPerson();
  await team.supervisor.put('/me/delegation', {
    delegateId: delegate.id,
    startDate: '2026-06-01',
    endDate: '2026-06-05',
  });
});

test.each([
  ['mileage', 'dayPunches'],
  ['overtime', 'dayPunches'],
  ['punch_correction', 'attendanceDay'],
])(
  'a delegate sees the punches of a %s until it is decided',
  async (type, field) => {
    await sendPunches('out 06-01 17:05');
    const request = await team.postRequest(type);
    const url = `/requests/${request.id}`;
    expect(await delegate.get(url)).toHaveProperty(field);
    await sendDecision(delegate, request);
    expect(await delegate.get(url)).not.toHaveProperty(field);
  },
);

test('a delegate does not see who else is off', async () => {
  const teammate = await team.addPerson({supervisorId: team.supervisor.id});
  await sendDecision(
    team.supervisor,
    await teammate.post('/requests', team.buildBody('leave')),
  );
  const {id} = await team.postRequest('leave');
  expect((await delegate.get(`/requests/${id}`)).alsoOff).toEqual([]);
  const {items} = await delegate.get('/approvals');
  expect(items.map(item => [item.id, item.alsoOffNames])).toEqual([
    [id, undefined],
  ]);
});

test('a delegate is told once of the reply to their question', async () => {
  const {id} = await team.postRequest('mileage');
  await delegate.post(`/requests/${id}/comments`, {text: 'Which client?'});
  await team.staff.post(`/requests/${id}/comments`, {text: 'Sunway'});
  const {items} = await delegate.get('/notifications');
  expect(items.filter(({kind}) => kind === 'request_commented')).toHaveLength(
    1,
  );
});
