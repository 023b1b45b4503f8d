import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test as baseTest} from './support/fixtures.js';
import {listRequests, submitTrip} from './support/requests.js';

const ROUTE = 'Head office → Port Klang';
const UNDO_TIMEOUT_MS = 5000;

const test = baseTest.extend({
  /** A supervisor's open queue of two trips. `decisionUrls` grows with each decision sent. */
  async queue({backend, openPhone}, use) {
    const {supervisor, staff} = await createTeam(backend);
    await submitTrip(staff);
    await submitTrip(staff, {toPlace: 'Ipoh'});
    const phone = await openPhone(supervisor);
    const decisionUrls = [];
    phone.page.on('request', request => {
      if (request.url().endsWith('/decide')) {
        decisionUrls.push(request.url());
      }
    });
    await phone.tapControl('2 requests to approve');
    const listStatuses = async () =>
      (await listRequests(staff)).map(({status}) => status);
    await use({phone, decisionUrls, listStatuses});
  },
});

test('one request is approved in 1 tap and a swipe', async ({queue}) => {
  const {phone, listStatuses} = queue;
  await phone.swipeRow(ROUTE, 'right');
  await phone.expectText('Trip approved', 'All 1');
  await phone.expectNoText('Undo');
  expect(phone.tapCount).toBe(1);
  expect(await listStatuses()).toEqual(['approved', 'pending']);
  await phone.swipeRow('Head office → Ipoh', 'right');
  await phone.expectText('Nothing to approve');
  await phone.auditScreen('approvals-undo');
});

test('an undone swipe leaves the request pending', async ({queue}) => {
  const {phone, decisionUrls, listStatuses} = queue;
  await phone.swipeRow(ROUTE, 'right');
  await phone.expectText("Approving Ravi's trip…");
  await phone.tapControl('Undo');
  await phone.expectText(ROUTE, 'Approve 2 selected');
  await phone.page.clock.fastForward(UNDO_TIMEOUT_MS);
  await phone.tapControl('Back');
  await phone.expectHome();
  expect(decisionUrls).toEqual([]);
  expect(await listStatuses()).toEqual(['pending', 'pending']);
});

test('a quick 50 px flick springs back', async ({queue}) => {
  const {phone, decisionUrls} = queue;
  const {mouse} = phone.page;
  const row = phone.getControl(ROUTE);
  await row.hover();
  const {x, y} = await row.boundingBox();
  await mouse.move(x + 30, y + 20);
  await mouse.down();
  await mouse.move(x + 80, y + 20, {steps: 3});
  await mouse.up();
  await expect.poll(async () => (await row.boundingBox()).x).toBe(x);
  await phone.expectText('Approve 2 selected');
  await phone.tapControl('Back');
  await phone.expectHome();
  expect(decisionUrls).toEqual([]);
});

const moveToBackground = ({page}) =>
  page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });

for (const [trigger, leaveQueue] of Object.entries({
  'going back': phone => phone.tapControl('Back'),
  'opening a request': phone => phone.tapControl('Head office → Ipoh'),
  'the background': moveToBackground,
})) {
  test(`${trigger} sends a held approval at once, and only once`, async ({
    queue: {phone, decisionUrls, listStatuses},
  }) => {
    await phone.swipeRow(ROUTE, 'right');
    await phone.expectText('Undo');
    await leaveQueue(phone);
    await expect
      .poll(() => decisionUrls.length, {timeout: UNDO_TIMEOUT_MS / 2})
      .toBe(1);
    await expect.poll(listStatuses).toEqual(['approved', 'pending']);
    await phone.page.clock.fastForward(UNDO_TIMEOUT_MS);
    await phone.expectNoText('Undo');
    expect(decisionUrls).toHaveLength(1);
  });
}

test('a held approval that cannot be sent returns to the queue', async ({
  queue: {phone},
}) => {
  await phone.page.route('**/decide', route => route.abort());
  await phone.swipeRow(ROUTE, 'right');
  await phone.expectText(
    /^The approval for Ravi Kumar was not confirmed/,
    ROUTE,
  );
});
