import {runMigrations as migrateJobSchema} from 'graphile-worker';
import {expect, test} from 'vitest';
import {createCompany, TEST_PASSWORD} from '../../dev/testing/company.js';
import {readFixtureJson} from '../../dev/upgrade/fixtureFiles.js';
import {restoreDatabase} from '../../dev/upgrade/upgradedServer.js';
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

test('mail that 1.0.0 left queued is sent after the upgrade', async () => {
  const {variables, database, mailbox, startProcess} = await createDeployment();
  const {migrationHashes, people} = readFixtureJson('1.0.0', 'index.json');
  await restoreDatabase(
    variables.DATABASE_URL,
    '1.0.0',
    Object.keys(migrationHashes).length,
    '',
  );
  await migrateJobSchema({connectionString: variables.DATABASE_URL});
  const message = {to: EMAIL, subject: 'Reset', text: 'Code: 1234'};
  await database.queryRows(`
    SELECT graphile_worker.add_job(
      'sendMail', '${JSON.stringify(message)}', job_key => 'account-code:${people.staff.id}'
    )`);

  await startProcess();
  expect(await mailbox.takeCode(EMAIL)).toBe('1234');
  await pollValue(database.dumpRows).not.toContain('Code: ');
  expect(mailbox.messages.filter(({to}) => to === EMAIL)).toEqual([]);
});
