import sql from 'sql-template-tag';
import {expect, test, vi} from 'vitest';
import {useRequestTeam} from '../requests/test/fixtures.js';

const {backend, team} = useRequestTeam();

/** Runs the job twice at once, as two processes would, and returns the e-mails to `clients`. */
async function runJob(localTime, clients = [team.supervisor, team.hr]) {
  const {clock, server, database, mailbox} = backend;
  clock.set(`${localTime}:00+08:00`);
  await Promise.all(
    [0, 1].map(() => server.runRecurringJob('sendApprovalReminders')),
  );
  const findUnsentMessage = () =>
    database.queryRow(
      sql`SELECT id FROM mail_message WHERE content IS NOT NULL`,
    );
  await vi.waitUntil(async () => !(await findUnsentMessage()), {
    timeout: 60_000,
  });
  return mailbox.messages
    .splice(0)
    .filter(({to}) => clients.some(({email}) => email === to));
}

test('an approver gets one e-mail per working day about requests over a day old', async () => {
  await team.hr.post('/admin/holidays', {name: 'Harvest', date: '2026-06-04'});
  await team.postRequest('mileage');
  expect(await runJob('2026-06-01T16:05')).toEqual([]);
  await team.postRequest('claim');
  expect(await runJob('2026-06-02T08:05')).toEqual([]);
  expect(await runJob('2026-06-02T09:05')).toMatchObject([
    {
      to: team.supervisor.email,
      subject: '1 request is waiting for your approval',
      text: expect.stringContaining('The oldest is from Mon, 1 Jun.'),
    },
  ]);
  expect(await runJob('2026-06-02T10:05')).toEqual([]);
  expect(await runJob('2026-06-03T09:05')).toMatchObject([
    {subject: '2 requests are waiting for your approval'},
  ]);
  expect(await runJob('2026-06-04T09:05')).toEqual([]);
  expect(await runJob('2026-06-06T09:05')).toEqual([]);
});

test('an approver turns the e-mail off and on', async () => {
  const {supervisor} = team;
  await team.postRequest('mileage');
  await supervisor.put('/me/approval-reminders', {isEnabled: false});
  expect((await supervisor.get('/me')).approvalReminders.isEnabled).toBe(false);
  expect(await runJob('2026-06-02T09:05')).toEqual([]);
  await supervisor.put('/me/approval-reminders', {isEnabled: true});
  expect(await runJob('2026-06-02T10:05')).toHaveLength(1);
});

test('while the approver is on leave, the e-mail goes to their delegate, else to HR', async () => {
  const {hr, supervisor} = team;
  const delegate = await team.addPerson();
  const clients = [hr, supervisor, delegate];
  await team.postRequest('mileage');
  await hr.post('/requests', {
    ...team.buildBody('leave', {startDate: '2026-06-02'}),
    employeeId: supervisor.id,
  });
  await supervisor.put('/me/delegation', {
    delegateId: delegate.id,
    startDate: '2026-06-02',
    endDate: '2026-06-02',
  });
  expect(await runJob('2026-06-02T09:05', clients)).toMatchObject([
    {to: delegate.email},
  ]);
  expect(await runJob('2026-06-03T09:05', clients)).toMatchObject([
    {to: hr.email},
  ]);
});
