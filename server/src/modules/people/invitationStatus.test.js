import {createMailbox} from '@tallyday/dev/mailbox.js';
import {
  createCompany,
  createEmail,
  TEST_PASSWORD,
} from '@tallyday/dev/testing/company.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import sql from 'sql-template-tag';
import {beforeEach, expect, test, vi} from 'vitest';
import {createAccountCalls} from '../account/test/accountCalls.js';
import {DAILY_INVITATION_LIMIT} from '../mail/mailPolicy.js';

const UNKNOWN_EMAIL = 'nobody@example.com';

const mailbox = createMailbox();
const addMessage = vi.fn(message => {
  if (message.to === UNKNOWN_EMAIL) {
    throw Object.assign(new Error('550 No such user'), {responseCode: 550});
  }
  mailbox.addMessage(message);
});
const backend = useTestServer({mailbox: {...mailbox, addMessage}});
const {setPassword} = createAccountCalls(backend);

let hr;
let addPerson;
beforeEach(async () => {
  ({hr, addPerson} = await createCompany(backend));
});

const invitePerson = email => hr.post('/admin/people', {name: 'Lee', email});

function waitForStatus({id}, expectedStatus) {
  const getStatus = async () =>
    (await hr.get('/admin/people')).items.find(person => person.id === id)
      .invitationStatus;
  return expect.poll(getStatus, {timeout: 20_000}).toBe(expectedStatus);
}

test('a 550 is "not delivered" without a retry, until the address is corrected', async () => {
  const person = await invitePerson(UNKNOWN_EMAIL);
  await waitForStatus(person, 'not_delivered');
  const {email} = await hr.patch(`/admin/people/${person.id}`, {
    email: createEmail(),
  });
  await waitForStatus(person, 'sent');
  await setPassword(await mailbox.takeCode(email));
  await waitForStatus(person, null);
  expect(
    addMessage.mock.calls.filter(([{to}]) => to === UNKNOWN_EMAIL),
  ).toHaveLength(1);
});

test('an invitation over the daily limit waits, and still lasts 7 days', async () => {
  await addPerson();
  await backend.database.queryRows(
    sql`UPDATE mail_quota SET invitation_count = ${DAILY_INVITATION_LIMIT}`,
  );
  const person = await invitePerson(createEmail());
  await backend.server.runRecurringJob('releaseWaitingMail');
  await waitForStatus(person, 'queued');
  backend.clock.set('2026-06-02T08:01:00+08:00');
  await backend.server.runRecurringJob('releaseWaitingMail');
  await waitForStatus(person, 'sent');
  backend.clock.set('2026-06-09T07:59:00+08:00');
  expect((await setPassword(await mailbox.takeCode(person.email))).status).toBe(
    200,
  );
});

test('correcting the address of someone who is not invited sends nothing', async () => {
  const staff = await addPerson();
  await staff.post('/me/delete', {password: TEST_PASSWORD});
  const person = await hr.patch(`/admin/people/${staff.id}`, {
    email: createEmail(),
  });
  expect(person.invitationStatus).toBe('not_invited');
});
