import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {createJpeg} from '@tallyday/dev/testing/images.js';
import {expect, test} from 'vitest';
import {useLeaveTeam} from './test/leaveFixture.js';

const {team} = useLeaveTeam();

function sendForStaff(client, fields, type = 'leave') {
  return client.send(
    'POST',
    '/requests',
    team.buildBody(type, {employeeId: team.staff.id, ...fields}),
  );
}

test("HR's leave for another person is approved at once, and only that person is notified", async () => {
  const {hr, staff, supervisor} = team;
  const attachments = [await hr.uploadImage(await createJpeg())];
  const {body: leave} = await sendForStaff(hr, {
    attachments,
    reason: 'Phoned in',
  });

  expect(await staff.get(`/requests/${leave.id}`)).toMatchObject({
    employeeId: staff.id,
    status: 'approved',
    approverId: supervisor.id,
    decidedById: hr.id,
    attachments,
    events: [{kind: 'granted', actorId: hr.id}],
  });
  expect((await staff.send('GET', attachments[0])).status).toBe(200);
  expect(await team.getBalance()).toMatchObject({taken: 1, pending: 0});
  expect(await team.getDayStatus('2026-06-10')).toBe('leave');
  expect((await staff.get('/notifications')).items).toMatchObject([
    {
      refId: leave.id,
      title: 'Leave entered for you',
      body: 'Annual leave, Wed, 10 Jun (1 day). Approved by Hana Idris: “Phoned in”',
    },
  ]);
  expect((await supervisor.get('/notifications')).items).toEqual([]);
});

test("it follows the person's rules, and a retry stores it once", async () => {
  const responses = await Promise.all(
    [1, 2].map(() => sendForStaff(team.hr, {idempotencyKey: 'key'})),
  );
  expect(responses.map(({status}) => status).sort()).toEqual([200, 201]);
  expect((await sendForStaff(team.hr)).body.fields).toEqual({
    startDate: 'This overlaps leave that Ravi already has on Wed, 10 Jun.',
  });
  expect(
    (
      await sendForStaff(team.hr, {
        startDate: '2026-07-01',
        endDate: '2026-07-20',
      })
    ).body.fields,
  ).toEqual({
    endDate:
      'This needs 14 days, but Ravi’s 2026 balance for Annual leave is 13 days.',
  });
});

test("HR can neither save another person's draft nor attach their private upload", async () => {
  expectFieldError(await sendForStaff(team.hr, {isDraft: true}), 'isDraft');
  expectFieldError(
    await sendForStaff(team.hr, {attachments: [team.receiptUrl]}),
    'attachments',
  );
});

test('only HR can, only for leave, and their own needs approval', async () => {
  expectError(await sendForStaff(team.supervisor), 403, 'forbidden');
  expectError(await sendForStaff(team.hr, {}, 'overtime'), 403, 'forbidden');
  expect((await team.staff.get('/requests')).items).toEqual([]);
  expect(
    (await sendForStaff(team.hr, {employeeId: team.hr.id})).body.status,
  ).toBe('pending');
});
