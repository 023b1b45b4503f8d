import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {fillTrip, listRequests, submitTrip} from './support/requests.js';

const TRIP_TITLE = /^Head office.*Port Klang/;

const FORMS = [
  {
    label: 'Mileage',
    rowTitle: TRIP_TITLE,
    textLabel: 'Purpose',
    fillForm: fillTrip,
  },
  {
    label: 'Leave',
    rowTitle: /^Annual leave/,
    textLabel: 'Reason (optional)',
    fillForm() {},
  },
  {
    label: 'Claim',
    rowTitle: /^Meals/,
    textLabel: 'Description',
    async fillForm(phone) {
      await phone.fillInputs({Amount: '12.50'});
      await phone.pickPhotos('Library');
    },
  },
  {
    label: 'Overtime',
    rowTitle: /^Overtime.*Draft/,
    textLabel: 'Reason',
    async fillForm(phone) {
      await phone.pickDateTime('Start', '05:00');
      await phone.pickDateTime('End', '07:00');
    },
  },
];

async function openRequests(backend, openPhone) {
  const team = await createTeam(backend);
  await team.hr.post('/admin/claim-categories', {name: 'Meals'});
  await team.hr.post('/admin/leave-types', {
    name: 'Annual leave',
    yearlyDays: 14,
  });
  const phone = await openPhone(team.staff);
  await phone.tapControl('Requests');
  await phone.expectText('Nothing submitted yet');
  return {...team, phone};
}

for (const {label, rowTitle, textLabel, fillForm} of FORMS) {
  test(`${label}: a draft is saved, edited and submitted offline, and arrives once`, async ({
    backend,
    openPhone,
  }) => {
    const {phone, staff} = await openRequests(backend, openPhone);
    await phone.setOffline(true);
    await phone.tapButtons('New request', label);
    await fillForm(phone);
    await phone.tapControl('Save draft');
    await phone.expectText('Draft saved on this phone', 'Draft');
    await phone.expectNoText('Waiting to send');
    await phone.auditScreen(`draft-offline-${label.toLowerCase()}`);

    await phone.restartApp();
    await phone.tapButtons('Requests', rowTitle);
    await phone.fillInputs({[textLabel]: 'Edited offline'});
    await phone.tapButtons('Save draft', rowTitle, 'Submit');
    await phone.expectText('Waiting to send');
    await phone.setOffline(false);
    await expect
      .poll(() => listRequests(staff))
      .toMatchObject([{status: 'pending', reason: 'Edited offline'}]);
  });
}

test('drafts are deleted offline', async ({backend, openPhone}) => {
  const {staff} = await createTeam(backend);
  await submitTrip(staff, {isDraft: true});
  const phone = await openPhone(staff);
  await phone.tapControl('Requests');
  await phone.expectText('Draft');
  await phone.setOffline(true);
  await phone.tapButtons(TRIP_TITLE, 'Delete draft', 'Delete draft');
  await phone.tapButtons('New request', 'Mileage');
  await fillTrip(phone);
  await phone.tapButtons(
    'Save draft',
    TRIP_TITLE,
    'Delete draft',
    'Delete draft',
  );
  await phone.expectText('Nothing submitted yet');
  await phone.tapButtons('Back', '2 items in your outbox');
  await phone.auditScreen('outbox-deletions');
  await phone.setOffline(false);
  await phone.expectText('Everything is sent');
  expect(await listRequests(staff)).toEqual([]);
});

test('a refused Submit and Discard leave the draft as it was', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTeam(backend);
  const draft = await submitTrip(staff, {isDraft: true});
  const phone = await openPhone(staff);
  await phone.tapButtons('Requests', TRIP_TITLE);
  await phone.fillInputs({Distance: '99'});
  await phone.setOffline(true);
  await phone.tapControl('Submit');
  await phone.expectText('Waiting to send');
  await hr.patch('/admin/settings', {mileageRate: null});
  await phone.setOffline(false);
  await phone.expectText('Not sent');
  await phone.tapButtons(TRIP_TITLE, 'Discard');
  await phone.expectText('The draft stays as you last saved it.');
  await phone.tapControl('Discard');
  await phone.expectText('Changes discarded', 'Draft');
  expect(await listRequests(staff)).toEqual([draft]);
});

test('an open form and its photo are offered after each restart, until it is sent', async ({
  backend,
  openPhone,
}) => {
  const {phone, staff} = await openRequests(backend, openPhone);
  await phone.tapButtons('New request', 'Claim');
  await phone.pickPhotos('Camera');
  await phone.fillInputs({Amount: '48,90', Description: 'Lunch'});
  await phone.auditScreen('form-before-restart');
  for (let restartCount = 0; restartCount < 2; restartCount += 1) {
    await phone.restartApp();
    await phone.expectText('Unfinished claim');
    await phone.auditScreen('home-unfinished-form');
    await phone.tapControl('Continue');
    await expect(phone.getInput('Amount')).toHaveValue('48,90');
    await expect(phone.page.getByAltText('Receipt 1')).toHaveJSProperty(
      'naturalWidth',
      600,
    );
  }
  await phone.tapControl('Submit');
  await phone.expectText('Claim sent to Aisha');
  expect(await listRequests(staff)).toMatchObject([
    {amount: 48.9, attachments: [expect.any(String)]},
  ]);
  await phone.tapControl('Back');
  await phone.expectHome();
  await phone.expectNoText('Unfinished claim');
  await expect
    .poll(() =>
      phone.page.evaluate(
        async () => (await (await caches.open('outbox-files')).keys()).length,
      ),
    )
    .toBe(0);
});

test('an interrupted form is offered only to its owner, until it is discarded', async ({
  backend,
  openPhone,
}) => {
  const {supervisor, staff} = await createTeam(backend);
  const phone = await openPhone(staff);
  await phone.tapControl('Log a trip');
  await fillTrip(phone);
  await phone.restartApp();
  await phone.tapButtons('Account', /^Sign out$/);
  await phone.signIn(supervisor);
  await phone.expectNoText('Unfinished trip');
  await phone.tapButtons('Account', /^Sign out$/);
  await phone.signIn(staff);
  await phone.tapButtons('Continue', 'Back', 'Discard');
  await phone.expectHome();
  await phone.expectNoText('Unfinished trip');
});
