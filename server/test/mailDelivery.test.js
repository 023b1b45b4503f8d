import {expect, test} from 'vitest';
import {createCompany, TEST_PASSWORD} from '../../dev/testing/company.js';
import {
  createDeployment,
  holdInvitation,
  pollValue,
} from './support/deployment.js';

const EMAIL = 'aina@example.com';

async function expectUsableInvitation({mailbox, database, anonymous}) {
  const code = await mailbox.takeCode(EMAIL);
  await pollValue(database.dumpRows).not.toContain('Code: ');
  const storedText = await database.dumpRows();
  expect(storedText).toContain(EMAIL);
  expect(storedText).not.toMatch(new RegExp(code.replaceAll('-', '-?')));
  expect(
    await anonymous.post('/auth/set-password', {
      token: code,
      password: TEST_PASSWORD,
    }),
  ).toMatchObject({employee: {email: EMAIL}});
  expect(mailbox.messages).toEqual([]);
}

test('an invitation made while SMTP is down arrives once, and its code is not stored', async () => {
  const deployment = await createDeployment();
  const serverProcess = await deployment.startProcess();
  const {hr} = await createCompany(deployment);
  deployment.smtp.setMode('reset');
  await hr.post('/admin/people', {name: 'Nur Aina', email: EMAIL});
  await serverProcess.waitForOutput(/Mail delivery failed/);
  expect(await deployment.database.dumpRows()).toContain('Code: ');

  deployment.smtp.setMode('forward');
  await expectUsableInvitation(deployment);
});

test('an invitation that a killed process had locked is sent after 2 minutes', async () => {
  const deployment = await createDeployment();
  const {smtp, mailbox, database} = deployment;
  const serverProcess = await deployment.startProcess();
  const {hr} = await createCompany(deployment);
  await holdInvitation(deployment, hr, EMAIL);
  // A new code supersedes this locked job, which must be deleted unsent.
  await holdInvitation(deployment, hr, 'resent@example.com');
  await hr.post('/auth/forgot-password', {email: 'resent@example.com'});
  await serverProcess.sendSignal('SIGKILL');

  await database.queryRows(`
    UPDATE graphile_worker._private_jobs
    SET locked_at = locked_at - interval '2 minutes'`);
  smtp.setMode('reset');
  smtp.setMode('forward');
  await deployment.startProcess();
  await mailbox.takeMessage('resent@example.com');
  await expectUsableInvitation(deployment);
});
