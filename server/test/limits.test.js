import {expect, test} from 'vitest';
import {createUploadForm} from '../../dev/apiClient.js';
import {expectError, expectFieldError} from '../../dev/testing/assertions.js';
import {createJpeg} from '../../dev/testing/images.js';
import {ROUTE_CASES} from './support/routeCases.js';
import {sendCall, useRouteFixture} from './support/routeFixture.js';

const {fixture} = useRouteFixture();

// Each limit is the last accepted value, then the first refused one.
const createLengthLimit = length => [
  'x'.repeat(length),
  'x'.repeat(length + 1),
];
const NAME = createLengthLimit(120);
const NOTE = createLengthLimit(1000);
const MONEY = [999_999_999_999.99, 1e12];
const APPROVAL = {id: '01890a5d-ac96-774b-bcce-b302099a8057', version: 1};

async function sendChangedCall(title, changes) {
  const {route, access, buildCall} = ROUTE_CASES.find(
    item => item.title === title,
  );
  const call = await buildCall(fixture);
  const part = route.startsWith('GET') ? 'query' : 'body';
  return sendCall(access.owner < 400 ? fixture.owner : fixture.hr, route, {
    ...call,
    [part]: {...call[part], ...changes},
  });
}

test.each([
  ['POST /auth/register-company', 'companyName', NAME],
  ['POST /auth/register-company', 'name', NAME],
  ['POST /auth/register-company', 'password', createLengthLimit(128)],
  ['POST /auth/set-password', 'password', ['12345678', '1234567']],
  ['POST /admin/people', 'name', NAME],
  ['POST /admin/people', 'baseSalary', MONEY],
  ['POST /admin/people', 'monthlyAllowances', MONEY],
  ['POST /admin/people', 'baseSalary', [0.01, 0.001]],
  ['POST /admin/sites', 'name', NAME],
  ['POST /admin/leave-types', 'name', NAME],
  ['POST /admin/claim-categories', 'name', NAME],
  ['POST /admin/claim-categories', 'capPerClaim', MONEY],
  ['POST /admin/holidays', 'name', NAME],
  ['POST /admin/holidays', 'date', ['1950-01-01', '1949-12-31']],
  ['POST /admin/holidays', 'date', ['2100-12-31', '2101-01-01']],
  ['PATCH /admin/settings', 'monthlyClaimCap', MONEY],
  ['PATCH /admin/settings', 'mileageRate', [0.1234, 0.12345]],
  ['POST /attendance', 'note', NOTE],
  ['POST /attendance', 'idempotencyKey', createLengthLimit(64)],
  ['POST /attendance/corrections', 'reason', NOTE],
  ['POST /attendance/:id/void', 'reason', NOTE],
  ['POST /requests mileage', 'fromPlace', NAME],
  ['POST /requests mileage', 'toPlace', NAME],
  ['POST /requests mileage', 'purpose', NOTE],
  ['POST /requests mileage', 'km', [1.25, 1.255]],
  ['POST /requests leave', 'reason', NOTE],
  [
    'POST /requests leave',
    'endDate',
    ['2028-12-31', '2029-01-01'],
    {startDate: '2028-01-01'},
  ],
  ['POST /requests claim', 'reason', NOTE],
  ['POST /requests claim', 'amount', MONEY],
  ['POST /requests overtime', 'reason', NOTE],
  ['POST /requests/:id/decide', 'comment', NOTE],
  ['GET /requests', 'limit', [200, 201]],
  [
    'POST /approvals/approve',
    'items',
    [Array(100).fill(APPROVAL), Array(101).fill(APPROVAL)],
  ],
])('%s limits %s', async (title, field, [accepted, refused], otherFields) => {
  const sendValue = value =>
    sendChangedCall(title, {...otherFields, [field]: value});
  expectFieldError(await sendValue(refused), field);
  expect((await sendValue(accepted)).status).toBeOneOf([200, 201]);
});

test('a claim has at most 5 attachments', async () => {
  const photo = await createJpeg();
  const urls = await Promise.all(
    Array.from({length: 6}, () => fixture.owner.uploadImage(photo)),
  );
  const sendClaim = attachments =>
    sendChangedCall('POST /requests claim', {attachments});
  expectFieldError(await sendClaim(urls), 'attachments');
  expect((await sendClaim(urls.slice(1))).status).toBe(201);
  expect((await sendClaim([urls[0], urls[0]])).status).toBe(201);
});

test('a pay run over the largest amounts does not answer 500', async () => {
  const [maxAmount] = MONEY;
  for (let index = 0; index < 6; index += 1) {
    await sendChangedCall('POST /admin/people', {
      baseSalary: maxAmount,
      monthlyAllowances: maxAmount,
    });
  }
  expectFieldError(await sendChangedCall('POST /admin/pay-runs/run'), 'month');
});

test('a JSON body has at most 64 KB', async () => {
  const sendBytes = byteCount =>
    fixture.owner.send('POST', '/notifications/read', '{}'.padEnd(byteCount), {
      headers: {'content-type': 'application/json'},
    });
  expect((await sendBytes(65_536)).status).toBe(204);
  expectError(await sendBytes(65_537), 413, 'payload_too_large');
});

test('an upload has at most 10 MB and 50 megapixels', async () => {
  const photo = await createJpeg();
  const sendPhoto = content =>
    fixture.owner.send('POST', '/uploads', createUploadForm(content));
  const padPhoto = byteCount => Buffer.concat([photo], byteCount);
  expect((await sendPhoto(padPhoto(10_485_760))).status).toBe(201);
  expectError(await sendPhoto(padPhoto(10_485_761)), 413, 'payload_too_large');

  // Only the frame header claims this size, so the refusal precedes decoding.
  const frameOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(5001, frameOffset + 5);
  photo.writeUInt16BE(10_000, frameOffset + 7);
  expect((await sendPhoto(photo)).body.fields).toEqual({
    file: 'Use a photo of 50 megapixels or less.',
  });
});
