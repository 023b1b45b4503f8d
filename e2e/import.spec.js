import {readFile} from 'node:fs/promises';
import {createUploadForm} from '@tallyday/dev/apiClient.js';
import {
  createCompany,
  createTeam,
  TEST_PASSWORD,
} from '@tallyday/dev/testing/company.js';
import {
  createPeopleRows,
  createXlsx,
} from '@tallyday/dev/testing/spreadsheets.js';
import {expect, test} from './support/fixtures.js';

async function pickFile(phone, buttonName, name, content) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapControl(buttonName);
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
  // The tap on the file, in the system's picker.
  phone.tapCount += 1;
}

test('a new company imports and invites 60 people with balances in 5 taps', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  await hr.post('/admin/leave-types', {name: 'Annual leave', yearlyDays: 14});
  const workbook = await createXlsx(createPeopleRows(60));
  const phone = await openPhone(hr);

  await phone.auditScreen('import-checklist');
  await phone.tapControl('Or import your staff list');
  await phone.auditScreen('import-start');
  await pickFile(phone, 'Choose a file', 'Staff list 2026.xlsx', workbook);
  await phone.tapControl('Import 60 people');
  await phone.expectText('60 people added');
  await phone.auditScreen('import-result');
  await phone.tapControl('Invite everyone');
  await phone.expectText('Sending 60 invitations', 'Person 1');
  expect(phone.tapCount).toBe(5);

  const staffPhone = await openPhone();
  await staffPhone.tapControl('Invited? Set password');
  await staffPhone.fillInputs({
    Code: await backend.mailbox.takeCode('imported54@example.com'),
    'New password': TEST_PASSWORD,
  });
  await staffPhone.tapControl('Set password');
  await staffPhone.expectHome();
  await expect(staffPhone.page.getByLabel(/^Annual.*: 9$/)).toBeVisible();
});

test('HR answers the date question, fixes rows, retries a lost answer and invites later', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTeam(backend);
  const phone = await openPhone(hr, {colorScheme: 'dark'});
  const createCsv = chloeEmail =>
    [
      'Name,E-mail,Salary,Join date,Role,T-shirt size',
      `Ravi Kumar,${staff.email},3300,,,L`,
      'Muhammad Amir Hassan bin Abdul Rahman,amir@example.com,125000,03/02/2021,HR,M',
      `Chloe Wong,${chloeEmail},2800,07/07/2026,,S`,
    ].join('\n');

  await phone.tapButtons('People', 'Import');
  const download = phone.page.waitForEvent('download');
  await phone.tapControl('Get the template');
  const template = await readFile(await (await download).path());
  await pickFile(phone, 'Choose a file', 'people-template.csv', template);
  await phone.expectText('The file has headings, but no people.');

  await phone.setOffline(true);
  await pickFile(phone, 'Change', 'staff.csv', createCsv(''));
  await phone.expectText('Could not check this file');
  await phone.auditScreen('import-offline');
  await phone.setOffline(false);
  await phone.tapControl('Retry');
  await phone.expectText('Which date is 03/02/2021?');
  await phone.auditScreen('import-date-order');
  await phone.tapControl('3 February 2021');
  await phone.expectText(
    'Row 4 · Chloe Wong',
    'The e-mail is missing.',
    /^Not imported: T-shirt size\./,
  );
  await expect(phone.getControl('Import 2 people')).toBeDisabled();
  await phone.auditScreen('import-preview');

  await pickFile(phone, 'Change', 'staff.csv', createCsv('chloe@example.com'));
  await phone.tapControl('3 February 2021');
  await phone.expectText(
    'Chloe Wong',
    /^Joined 3 Feb 2021/,
    /^Starts 7 Jul 2026/,
  );
  await phone.page.route(
    '**/admin/imports/people?*',
    async route => {
      await hr.post(
        '/admin/imports/people?dateOrder=dmy',
        createUploadForm(createCsv('chloe@example.com')),
      );
      await route.abort();
    },
    {times: 1},
  );
  await phone.tapControl('Import 3 people');
  await phone.expectText(/^Tallyday cannot be reached/);
  await phone.tapControl('Import 3 people');
  await phone.expectText(
    'Everything in the file is saved.',
    '2 people not invited yet',
  );
  await phone.tapControl('Not now');
  await phone.expectText('Chloe Wong');
  await phone.auditScreen('import-people');
  await phone.tapButtons('Invite everyone', 'Invite');
  await phone.expectText('Sending 2 invitations');
  await phone.expectNoText('Invite everyone');
});
