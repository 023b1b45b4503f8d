import {AT_DEPOT, createDriver, DEPOT, getPoint} from './support/drive.js';
import {expect, test} from './support/fixtures.js';
import {createPayTeam} from './support/payFixtures.js';
import {fillTrip, listRequests} from './support/requests.js';

// Each stop's name, position in metres from the depot, and distance from the last.
const STOPS = [
  ['Sunway Medical', [3000, 0], 3],
  ['IOI Mall', [3000, 4000], 4],
  ['Kelana Clinic', [8000, 4000], 5],
  ['Puchong Mill', [8000, -2000], 6],
  ['Taipan Bakery', [5000, -2000], 3],
  ['Kemuning School', [5000, -5000], 3],
  ['Seksyen 25 Plant', [0, -5000], 5],
  ['Depot', [0, 0], 5],
];

async function createDepotTeam(fixtures) {
  const team = await createPayTeam(fixtures);
  await team.hr.post('/admin/sites', DEPOT);
  return team;
}

async function startRecording(phone) {
  await phone.tapButtons('Log a trip', 'Record my drive');
  await phone.expectText('Recording', 'Good signal', 'Starting here');
}

function listDriveKeys({page}) {
  return page.evaluate(() =>
    Object.keys(localStorage).filter(key => key.startsWith('drive.')),
  );
}

test('an eight-stop day, offline and with a restart, takes 5 taps and is paid', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createDepotTeam({backend, setTime});
  await team.staff.post('/requests', {
    type: 'mileage',
    date: '2026-06-22',
    fromPlace: 'Depot',
    purpose: 'Service calls',
    legs: STOPS.slice(0, -1).map(([toPlace, position, distance]) => ({
      toPlace,
      distance,
      recordedDistance: distance,
      endPoint: getPoint(position),
    })),
  });
  const phone = await openPhone(team.staff, AT_DEPOT);
  const driver = createDriver({phone, backend, setTime});
  await phone.page.waitForFunction(() =>
    localStorage.getItem('persist:snapshots').includes('Service calls'),
  );
  await phone.setOffline(true);
  await startRecording(phone);
  for (const [stopIndex, [, position]] of STOPS.entries()) {
    await driver.driveTo(position, {outageMinutes: stopIndex === 2 ? 3 : 0});
    await driver.parkFor(35);
    if (stopIndex === 3) {
      await phone.restartApp();
      await phone.expectText('18.0 km · 4 stops');
      await phone.auditScreen('drive-home');
    }
  }
  await phone.tapButtons('Recording your drive', 'Finish');
  await phone.expectText('RM 20.40');
  await expect(phone.getAllByText(/check this$/)).toHaveText([
    'Signal lost for 3 min: check this',
  ]);
  await phone.auditScreen('drive-form');
  await phone.tapControl('Submit');
  await phone.expectText('Mileage log');
  expect(phone.tapCount).toBe(5);

  await phone.setOffline(false);
  await expect.poll(() => listDriveKeys(phone)).toEqual([]);
  const {id} = (await listRequests(team.staff)).at(-1);
  expect(await team.staff.get(`/requests/${id}`)).toMatchObject({
    date: '2026-06-29',
    fromPlace: 'Depot',
    purpose: 'Service calls',
    amount: 20.4,
    legs: STOPS.map(([toPlace, , distance]) => ({
      toPlace,
      distance,
      recordedDistance: distance,
    })),
  });

  const supervisorPhone = await openPhone(team.supervisor);
  await supervisorPhone.tapControl('Approvals');
  await supervisorPhone.expectText('Recorded');
  await supervisorPhone.tapControl(/RM\s20\.40/);
  await expect(supervisorPhone.getAllByText('Recorded')).toHaveCount(8);
  await supervisorPhone.auditScreen('drive-request');
  await supervisorPhone.tapControl('Approve');
  await expect
    .poll(() => team.staff.get(`/requests/${id}`))
    .toMatchObject({status: 'approved'});

  await team.lockMonth('2026-06');
  await phone.tapButtons('Back', 'Payslips', 'June', 'Mileage');
  await phone.expectText(/^Depot → /, 'RM 20.40');
});

test('stops are added and named, and a finished drive waits on Home until it is discarded', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const {staff} = await createDepotTeam({backend, setTime});
  const phone = await openPhone(staff, AT_DEPOT);
  const driver = createDriver({phone, backend, setTime});
  await startRecording(phone);
  await expect(phone.getControl('Add a stop here')).toBeDisabled();
  await driver.driveTo([12_000, 0]);
  await driver.parkFor(1);
  await phone.tapButtons('Add a stop here', 'Name this stop', 'Save');
  await phone.expectText('Enter a name for this place.');
  await phone.fillInputs({Name: ' Sunway Medical '});
  await phone.auditScreen('drive-name');
  await phone.tapControl('Save');
  await driver.parkFor(60);
  await driver.driveTo([12_000, 6000]);
  await driver.parkFor(45);
  await driver.driveTo([12_000, 12_300]);
  await driver.parkFor(1);
  await phone.expectText(
    '24.3 km',
    /about RM\s14\.58$/,
    'Sunway Medical',
    'Driving',
  );
  await phone.auditScreen('drive-recording');

  await phone.getControl('Finish').dblclick({delay: 100});
  await phone.expectText('Save draft');
  await phone.restartApp();
  await phone.tapControl('Drive not submitted yet');
  await phone.expectText('Drive finished', '24.3 km', 'Review and submit');
  await phone.page.emulateMedia({colorScheme: 'dark'});
  await phone.auditScreen('drive-finished-dark');
  await phone.tapButtons('Discard', 'Discard');
  await phone.expectHome();
  await phone.expectNoText('Drive not submitted yet');
  expect(await listDriveKeys(phone)).toEqual([]);
});

test('denied location is explained, and the trip can be typed', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const {staff} = await createDepotTeam({backend, setTime});
  const phone = await openPhone(staff, {permissions: []});
  await phone.tapButtons('Log a trip', 'Record my drive');
  await phone.expectText('Tallyday cannot use your location');
  await phone.auditScreen('drive-denied');
  expect(await listDriveKeys(phone)).toEqual([]);
  await fillTrip(phone);
  await phone.tapControl('Submit');
  await phone.expectText(/^Trip sent to/);
});

test('a drive that goes nowhere leaves nothing, and the sample drive plays', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const {staff} = await createDepotTeam({backend, setTime});
  const phone = await openPhone(staff, {
    ...AT_DEPOT,
    geolocation: {latitude: 52.52, longitude: 13.4, accuracy: 20},
  });
  await startRecording(phone);
  await phone.auditScreen('drive-started');
  await phone.tapControl('Finish');
  await phone.expectText('No drive was recorded');
  await phone.auditScreen('drive-empty');
  expect(await listDriveKeys(phone)).toEqual([]);

  await startRecording(phone);
  await phone.page.getByRole('button', {name: 'Play a sample drive'}).click();
  await phone.expectText('Depot', 'Driving');
});
