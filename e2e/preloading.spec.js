import {createTeam} from '@tallyday/dev/testing/company.js';
import {getJuneInstant} from './support/attendance.js';
import {expect, test} from './support/fixtures.js';
import {listRequests, submitClaim, submitTrip} from './support/requests.js';

async function expectPreloadedText(phone, ...texts) {
  for (const text of texts) {
    await expect(
      phone.page.getByText(text, {exact: true}).first(),
    ).toBeAttached();
    await phone.expectNoText(text);
  }
}

test('a preloaded screen calls the server only once it opens', async ({
  backend,
  openPhone,
}) => {
  const team = await createTeam(backend);
  await submitClaim(team);
  await submitTrip(team.supervisor);
  const phone = await openPhone(team.supervisor);
  const preloadedTexts = [
    'Finding your location',
    'Meals',
    'Recent routes',
    'Worked',
  ];
  await expectPreloadedText(phone, ...preloadedTexts);
  await submitTrip(team.staff, {toPlace: 'Ipoh'});
  const requestedPaths = new Set();
  phone.page.on('request', request => {
    const {pathname} = new URL(request.url());
    if (pathname.startsWith('/api/')) {
      requestedPaths.add(pathname);
    }
  });

  await phone.restartApp();
  await phone.expectText('2 waiting');
  await expectPreloadedText(phone, ...preloadedTexts);
  expect([...requestedPaths].sort()).toEqual([
    '/api/home',
    '/api/me',
    '/api/mileage/suggestions',
  ]);

  await phone.tapControl('Approvals');
  await phone.expectText('Meals', 'Head office → Ipoh');
});

test('screens that were preloaded yesterday open on today', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff} = await createTeam(backend);
  await submitTrip(staff);
  await setTime(getJuneInstant(1, '23:58'));
  const phone = await openPhone(staff);
  await expectPreloadedText(phone, 'Recent routes', 'Worked');

  await setTime(getJuneInstant(2, '00:02'));
  await phone.tapControl('Attendance');
  await expect(phone.getControl(/2 June/, 'radio')).toBeChecked();
  await phone.tapButtons('Back', 'Clock in');
  await phone.expectText('00:02');
  await phone.tapButtons(
    'Back',
    'Log a trip',
    'Head office → Port Klang',
    'Submit',
  );
  await phone.expectText(/^Trip sent to/);
  expect((await listRequests(staff)).map(({date}) => date)).toEqual([
    '2026-06-01',
    '2026-06-02',
  ]);
});

test('an open trip form keeps its input past midnight, and the next one is empty', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff} = await createTeam(backend);
  await setTime(getJuneInstant(1, '23:58'));
  const phone = await openPhone(staff);
  await expectPreloadedText(phone, 'Record my drive');
  await phone.tapControl('Log a trip');
  await phone.fillInputs({Purpose: 'Late delivery'});

  await setTime(getJuneInstant(2, '00:02'));
  await expectPreloadedText(phone, '00:02');
  await expect(phone.getInput('Purpose')).toHaveValue('Late delivery');

  await phone.tapButtons('Back', 'Discard');
  await expectPreloadedText(phone, 'Record my drive');
  await phone.tapControl('Log a trip');
  await expect(phone.getInput('Purpose')).toHaveValue('');
});

test('the leave form replaces the preloaded trip form', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTeam(backend);
  const phone = await openPhone(staff);
  await expectPreloadedText(phone, 'Record my drive');

  await phone.tapButtons('New request', 'Leave');
  await phone.expectText('Apply for leave');
  await expect(phone.page.getByText('Record my drive')).toHaveCount(0);
});

test('a preloaded queue renders the groups beyond its first frame once it opens', async ({
  backend,
  openPhone,
}) => {
  const {supervisor, addPerson} = await createTeam(backend);
  const names = ['Amir Lee', 'Bala Nair', 'Chen Wei', 'Dina Roy'];
  for (const name of names) {
    await submitTrip(await addPerson({name, supervisorId: supervisor.id}));
  }
  const phone = await openPhone(supervisor);
  await expectPreloadedText(phone, 'Head office → Port Klang');

  await phone.tapControl('Approvals');
  await phone.expectText(...names);
});
