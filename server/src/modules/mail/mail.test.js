import {createCompany, createEmail} from '@tallyday/dev/testing/company.js';
import {createMailbox} from '@tallyday/dev/mailbox.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import sql from 'sql-template-tag';
import {expect, test} from 'vitest';
import {pollValue} from '../../../test/support/deployment.js';
import {INVITATION_STATUS} from './mailDelivery.repository.js';
import {getRetryDelaySeconds} from './mailPolicy.js';
import {cancelMessages} from './mailQueue.repository.js';
import {enqueueMail} from './mailQueue.service.js';

const mailbox = createMailbox();
// For each address, what SMTP does before it accepts a message.
const smtpHooks = new Map();
const backend = useTestServer({
  mailbox: {
    async addMessage(message) {
      await smtpHooks.get(message.to)?.();
      mailbox.addMessage(message);
    },
  },
});

const INVITATION = {category: 'invitation', topic: 'code'};

async function createSender() {
  const {companyId, id: employeeId} = (await createCompany(backend)).hr;
  const {database, clock} = backend;
  const address = createEmail();
  return {
    address,
    enqueue: ({to = address, count = 1, text = 'Text', ...options}) =>
      database.runTransaction(transaction =>
        enqueueMail(
          transaction,
          {companyId, now: clock.now(), ...options},
          Array(count).fill({employeeId, to, subject: 'Subject', text}),
        ),
      ),
    cancel: topic => cancelMessages(database, companyId, topic, [employeeId]),
    listTexts: () =>
      mailbox.messages.filter(({to}) => to === address).map(({text}) => text),
    getStatus: async () =>
      (
        await database.queryRow(
          sql`SELECT ${INVITATION_STATUS} AS status FROM employee WHERE id = ${employeeId}`,
        )
      ).status,
    countMessages: () =>
      database.queryRows(sql`
        SELECT status, count(*) FROM mail_message WHERE company_id = ${companyId} GROUP BY status ORDER BY status`),
  };
}

/** Returns the function that lets the deliveries to `address` continue. */
function stallDeliveries(address) {
  let resume;
  const resumption = new Promise(resolve => (resume = resolve));
  smtpHooks.set(address, () => resumption);
  return resume;
}

function failDeliveries(address, responseCodes) {
  smtpHooks.set(address, () => {
    if (responseCodes.length > 0) {
      throw Object.assign(new Error('Refused'), {
        responseCode: responseCodes.shift(),
      });
    }
  });
}

test("652 stalled invitations delay neither their company's reset nor another company's mail", async () => {
  const [sender, other] = await Promise.all([createSender(), createSender()]);
  const resume = stallDeliveries(sender.address);
  await sender.enqueue({category: 'invitation', count: 652});
  await sender.enqueue({category: 'account', to: 'reset@example.com'});
  await mailbox.takeMessage('reset@example.com');

  await sender.enqueue({category: 'account', count: 10});
  await sender.enqueue({category: 'digest', count: 10});
  await other.enqueue({category: 'account'});
  await other.enqueue(INVITATION);
  await pollValue(other.listTexts).toHaveLength(2);
  expect(sender.listTexts()).toEqual([]);

  await backend.database.queryRows(sql`DELETE FROM mail_message`);
  resume();
});

test('1,000 invitations go on one day, and the rest on the next', async () => {
  const sender = await createSender();
  await sender.enqueue({category: 'invitation'});
  await backend.database.queryRows(
    sql`UPDATE mail_quota SET invitation_count = invitation_count + 994`,
  );
  expect(await sender.enqueue({category: 'invitation', count: 7})).toEqual([
    0, 0, 0, 0, 0, 1, 1,
  ]);
  await pollValue(sender.countMessages).toEqual([
    {status: 'waiting', count: 2},
  ]);
  await backend.server.runRecurringJob('releaseWaitingMail');
  expect(await sender.enqueue(INVITATION)).toEqual([1]);
  expect(await sender.enqueue({category: 'account'})).toEqual([0]);
  await pollValue(sender.countMessages).toEqual([
    {status: 'waiting', count: 3},
  ]);
  expect(await sender.getStatus()).toBe('queued');
  expect(sender.listTexts()).toHaveLength(7);

  backend.clock.set('2026-06-02T00:01:00Z');
  await backend.server.runRecurringJob('releaseWaitingMail');
  await pollValue(sender.listTexts).toHaveLength(10);
  await pollValue(sender.getStatus).toBe('sent');
});

test('a replaced or cancelled message is not sent', async () => {
  const sender = await createSender();
  const resume = stallDeliveries('stalled@example.com');
  await sender.enqueue({
    category: 'invitation',
    to: 'stalled@example.com',
    count: 2,
  });
  await sender.enqueue({...INVITATION, text: 'Replaced'});
  await sender.enqueue({...INVITATION, text: 'Latest'});
  await sender.enqueue({
    category: 'digest',
    topic: 'digest',
    text: 'Cancelled',
  });
  await sender.cancel('digest');
  resume();
  await pollValue(sender.countMessages).toEqual([{status: 'sent', count: 1}]);
  expect(sender.listTexts()).toEqual(['Latest']);
});

test('a 550 reply is final, and a 451 reply is retried', async () => {
  const sender = await createSender();
  failDeliveries(sender.address, [550, 451]);
  await sender.enqueue({...INVITATION, text: 'Refused'});
  await pollValue(sender.getStatus).toBe('not_delivered');

  await sender.enqueue({...INVITATION, text: 'Deferred'});
  expect(await sender.getStatus()).toBe('queued');
  await pollValue(sender.getStatus).toBe('sent');
  expect(sender.listTexts()).toEqual(['Deferred']);
});

test.each([
  [{code: 'ECONNECTION'}, 1, Math.E],
  [{code: 'EAUTH', responseCode: 535}, 24, Math.exp(10)],
  [{code: 'EENVELOPE', responseCode: 530}, 1, Math.E],
  [{code: 'EMESSAGE', responseCode: 554}, 1, null],
  [{code: 'ECONNECTION'}, 25, null],
])(
  '%j at attempt %i has the retry delay %s',
  (error, attemptCount, expected) => {
    expect(getRetryDelaySeconds(error, attemptCount)).toBe(expected);
  },
);
