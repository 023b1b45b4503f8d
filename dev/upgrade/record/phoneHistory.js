import {AT_DEPOT, createDriver} from '../../../e2e/support/drive.js';
import {fillTrip} from '../../../e2e/support/requests.js';

async function returnHome(phone) {
  await phone.restartApp();
  await phone.expectHome();
}

async function submitOffline(phone) {
  await phone.tapControl('Submit');
  await phone.expectText('Saved. It is sent when you reconnect.');
  await returnHome(phone);
}

/** Leaves a refused leave request and a sent trip in the outbox. */
export async function writeCompletedEntries(phone) {
  await phone.tapButtons('New request', 'Leave');
  await phone.pickDateTime('First day', '2026-06-03');
  await phone.pickDateTime('Last day', '2026-06-03');
  await phone.setOffline(true);
  await submitOffline(phone);
  await phone.setOffline(false);
  await phone.expectText('1 item not sent');

  await phone.tapControl('Log a trip');
  await fillTrip(phone, {To: 'Putrajaya'});
  await phone.tapControl('Submit');
  await phone.expectText('Trip sent to Aisha');
  await returnHome(phone);
}

/** `lists` maps a button on Home to a text of the list that it opens. */
export async function cacheLists(phone, lists) {
  for (const [buttonName, text] of Object.entries(lists)) {
    await phone.tapControl(buttonName);
    await phone.expectText(text);
    await phone.tapControl('Back');
  }
}

async function punchWithPhoto(phone, buttonName) {
  await phone.tapControl(buttonName);
  await phone.expectText('Inside site');
  await phone.fillInputs({'Note (optional)': 'Loading bay'});
  await phone.pickPhotos('Add a photo');
  await phone.expectText('Remove');
  await phone.tapControl(buttonName);
  await phone.expectHome();
}

/** Runs `action`, and leaves the next call to `urlPattern` without a response. */
async function stallCall({page}, urlPattern, action) {
  await page.route(urlPattern, () => {}, {times: 1});
  await Promise.all([page.waitForRequest(urlPattern), action()]);
}

/**
 * Queues a sent punch's photo, a punch that became a correction, a trip whose
 * response is lost, and an entry of every other command and request type. Ends offline.
 */
export async function writeWaitingEntries(phone, instant) {
  await stallCall(phone, '**/api/uploads', () =>
    punchWithPhoto(phone, 'Clock in'),
  );
  await phone.page.clock.setSystemTime(Date.parse(instant) + 30 * 60_000);
  await stallCall(phone, '**/api/requests', () =>
    phone.tapButtons('Clock out', 'Clock out'),
  );
  await phone.page.clock.setSystemTime(Date.parse(instant) + 60_000);

  await phone.tapControl('Log a trip');
  await fillTrip(phone, {To: 'Ipoh'});
  await phone.page.route(
    '**/api/requests',
    async route => {
      await route.fetch();
      await phone.setOffline(true);
      await route.abort();
    },
    {times: 1},
  );
  await phone.tapControl('Submit');
  await phone.expectText('Saved on this phone');
  await returnHome(phone);

  await punchWithPhoto(phone, 'Clock out');

  await phone.tapControl('Attendance');
  await phone.tapControl('Tuesday, 16 June', 'radio');
  await phone.tapButtons('Ask for a correction', 'Send');
  await phone.expectText('Correction requested');
  await returnHome(phone);

  await phone.tapControl('Log a trip');
  await fillTrip(phone, {To: 'Melaka', Distance: '12,5'});
  await submitOffline(phone);

  await phone.tapButtons('New request', 'Leave');
  await phone.pickDateTime('First day', '2026-06-22');
  await phone.pickDateTime('Last day', '2026-06-23');
  await submitOffline(phone);

  await phone.tapButtons('New request', 'Claim');
  await phone.pickOption('Category', 'Meals');
  await phone.fillInputs({Amount: '48,90', Description: 'Lunch with a client'});
  await phone.pickPhotos('Library', 2);
  await phone.expectText('2 receipts');
  await submitOffline(phone);

  await phone.tapButtons('New request', 'Overtime');
  await phone.fillInputs({Reason: 'Late container'});
  await phone.pickDateTime('Date', '2026-06-16');
  await phone.pickDateTime('Start', '19:00');
  await phone.pickDateTime('End', '21:00');
  await submitOffline(phone);

  await phone.tapButtons('Requests', 'Head office → Warehouse 06-02');
  await phone.fillInputs({To: 'Seremban', Distance: '64'});
  await submitOffline(phone);

  await phone.tapButtons(
    'Requests',
    /^Overtime.*Draft/,
    'Delete draft',
    'Delete draft',
  );
  await phone.expectText('My requests');
  await returnHome(phone);
}

/** Leaves unsaved input in a claim form, and a drive that is being recorded. */
export async function writeUnfinishedWork(fixtures) {
  const {phone} = fixtures;
  await phone.tapButtons('New request', 'Claim');
  await phone.fillInputs({Description: 'Printer paper'});
  await phone.page.waitForFunction(() =>
    Object.values(globalThis.localStorage).some(text =>
      text.includes('Printer paper'),
    ),
  );
  await returnHome(phone);

  await phone.page.context().setGeolocation(AT_DEPOT.geolocation);
  await phone.tapButtons('Log a trip', 'Record my drive');
  await phone.expectText('Good signal');
  const driver = createDriver(fixtures);
  await driver.driveTo([2000, 0]);
  await driver.parkFor(10);
  await driver.driveTo([0, 0]);
  await returnHome(phone);
  await phone.expectText('Recording your drive');
}

/** Returns the key-value `items`, and the outbox's `files` in base64. */
export function readPhoneStorage({page}) {
  return page.evaluate(async () => {
    const cache = await globalThis.caches.open('outbox-files');
    const files = {};
    for (const request of await cache.keys()) {
      const bytes = new Uint8Array(
        await (await cache.match(request)).arrayBuffer(),
      );
      files[new URL(request.url).pathname] = btoa(
        String.fromCharCode(...bytes),
      );
    }
    return {items: {...globalThis.localStorage}, files};
  });
}
