// Each case is a valid call about the records of the fixture's `owner`, with the
// status that each role gets. A route without a case fails the access matrix.
import {getUploadId} from '@tallyday/domain/uploads/upload';
import {createUploadForm} from '../../../dev/apiClient.js';
import {
  createEmail,
  createRegistration,
  TEST_PASSWORD,
} from '../../../dev/testing/company.js';
import {createJpeg} from '../../../dev/testing/images.js';
import {DEFAULT_INSTANT} from '../../../dev/testing/testServer.js';
import {TRIP} from '../../../dev/testing/trip.js';
import {ADMIN_CASES, invitePerson} from './adminCases.js';
import {
  allowAnyHr,
  allowAnyone,
  allowOwner,
  allowSignedIn,
  defineAccess,
  defineCase,
  attachBody,
  targetRecord,
} from './caseBuilders.js';
import {REQUEST_BODIES} from './routeFixture.js';

const OWNER_AND_MANAGERS = defineAccess(200, 404, 200, 200, 404);
const MANAGERS = defineAccess(403, 403, 200, 200, 200);

const queryOwner =
  query =>
  ({owner}) => ({query: {employeeId: owner.id, ...query}});

/** Builds the download of a new upload that `attachUpload(fixture, url)` has used. */
const targetUpload = attachUpload => async fixture => {
  const url = await fixture.owner.uploadImage(await createJpeg());
  await attachUpload?.(fixture, url);
  return {params: {id: getUploadId(url)}};
};

const PUNCH = {deviceTime: DEFAULT_INSTANT, lat: 3.1, lng: 101.6};

const submitTrip = ({owner}) => owner.post('/requests', TRIP);
const saveDraft = ({owner}, body = TRIP) =>
  owner.post('/requests', {...body, isDraft: true});
const recordPunch = ({owner}, photoUrl) =>
  owner.post('/attendance', {...PUNCH, photoUrl});

async function buildRefreshBody({anonymous}) {
  const {refreshToken} = await anonymous.post(
    '/auth/register-company',
    createRegistration(),
  );
  return {refreshToken};
}

const PUBLIC_CASES = [
  ...['GET /health', 'HEAD /health', 'GET /locale-options'].map(route =>
    defineCase(route, allowAnyone(200)),
  ),
  ...[
    ['register-company', 201, () => createRegistration()],
    [
      'login',
      200,
      ({otherHr}) => ({email: otherHr.email, password: TEST_PASSWORD}),
    ],
    ['refresh', 200, buildRefreshBody],
    ['logout', 204, buildRefreshBody],
    ['forgot-password', 204, () => ({email: createEmail()})],
    [
      'set-password',
      200,
      async ({otherHr, mailbox}) => ({
        token: await mailbox.takeCode(
          (await invitePerson({hr: otherHr})).email,
        ),
        password: TEST_PASSWORD,
      }),
    ],
  ].map(([action, status, buildBody]) =>
    defineCase(
      `POST /auth/${action}`,
      allowAnyone(status),
      attachBody(buildBody),
    ),
  ),
];

const PERSON_PATHS = [
  '/attendance',
  '/leave-balances',
  '/requests',
  '/mileage/summary',
  '/mileage/export',
];

const READ_CASES = [
  ...[
    ...PERSON_PATHS,
    '/me',
    '/home',
    '/approvals',
    '/approvals/summary',
    '/mileage/routes',
    '/mileage/suggestions',
    '/payslips',
    '/notifications',
  ].map(path => defineCase(`GET ${path}`, allowSignedIn(200))),
  ...PERSON_PATHS.map(path =>
    defineCase(`GET ${path} with employeeId`, OWNER_AND_MANAGERS, queryOwner()),
  ),
  ...['/requests', '/mileage/export'].flatMap(path => [
    defineCase(`GET ${path} with scope=team`, MANAGERS, () => ({
      query: {scope: 'team'},
    })),
    defineCase(
      `GET ${path} with scope=team and employeeId`,
      OWNER_AND_MANAGERS,
      queryOwner({scope: 'team'}),
    ),
  ]),
  ...['/approvals', '/approvals/summary'].map(path =>
    defineCase(`GET ${path} with scope=company`, allowAnyHr(200), () => ({
      query: {scope: 'company'},
    })),
  ),
  defineCase('GET /team', MANAGERS),
  defineCase('GET /dashboard', MANAGERS),
  defineCase(
    'GET /payslips/:id',
    defineAccess(200, 404, 404, 200, 404),
    targetRecord(({payslip}) => payslip),
  ),
  defineCase(
    'POST /notifications/read',
    allowSignedIn(204),
    attachBody(async ({owner}) => ({
      ids: (await owner.get('/notifications')).items.map(({id}) => id),
    })),
  ),
];

const ATTENDANCE_CASES = [
  defineCase('POST /attendance', allowSignedIn(201), () => ({body: PUNCH})),
  defineCase(
    'POST /attendance with photoUrl',
    allowOwner(201, 422),
    attachBody(({receiptUrl}) => ({...PUNCH, photoUrl: receiptUrl})),
  ),
  defineCase(
    'POST /attendance/corrections',
    defineAccess(403, 404, 201, 201, 422),
    attachBody(({owner}) => ({
      ...PUNCH,
      employeeId: owner.id,
      reason: 'Forgot',
    })),
  ),
  defineCase(
    'POST /attendance/:id/void',
    defineAccess(403, 404, 200, 200, 404),
    targetRecord(recordPunch, () => ({reason: 'Twice'})),
  ),
];

const UPLOAD_CASES = [
  defineCase(
    'POST /uploads',
    allowSignedIn(201),
    attachBody(async () => createUploadForm(await createJpeg())),
  ),
  defineCase('GET /uploads/:id', allowOwner(200), targetUpload()),
  defineCase(
    'GET /uploads/:id of a punch',
    OWNER_AND_MANAGERS,
    targetUpload(recordPunch),
  ),
  defineCase(
    'GET /uploads/:id of a claim',
    OWNER_AND_MANAGERS,
    ({receiptUrl}) => ({params: {id: getUploadId(receiptUrl)}}),
  ),
  defineCase(
    'GET /uploads/:id of a draft',
    allowOwner(200),
    targetUpload((fixture, url) =>
      saveDraft(fixture, {type: 'claim', attachments: [url]}),
    ),
  ),
];

const REQUEST_CASES = [
  ...Object.entries(REQUEST_BODIES).flatMap(([type, buildBody]) => {
    // A leave type belongs to a company, and a receipt to its uploader.
    const access =
      {
        leave: defineAccess(201, 201, 201, 201, 422),
        claim: allowOwner(201, 422),
      }[type] ?? allowSignedIn(201);
    const buildDraft = fixture => ({...buildBody(fixture), isDraft: true});
    const getPaidRequest = ({payslip}) => ({
      id: payslip.items.find(item => item.type === type).requestId,
    });
    return [
      defineCase(`POST /requests ${type}`, access, attachBody(buildBody), type),
      defineCase(
        `POST /requests ${type} draft`,
        access,
        attachBody(buildDraft),
        type,
      ),
      defineCase(
        `PATCH /requests/:id ${type}`,
        allowOwner(200),
        targetRecord(fixture => saveDraft(fixture, {type}), buildBody),
        type,
      ),
      defineCase(
        `GET /requests/:id of paid ${type}`,
        OWNER_AND_MANAGERS,
        targetRecord(getPaidRequest),
      ),
    ];
  }),
  defineCase('GET /requests/:id', OWNER_AND_MANAGERS, targetRecord(submitTrip)),
  defineCase(
    'GET /requests/:id of a draft',
    allowOwner(200),
    targetRecord(saveDraft),
  ),
  defineCase('DELETE /requests/:id', allowOwner(204), targetRecord(saveDraft)),
  defineCase(
    'POST /requests/:id/submit',
    allowOwner(200),
    targetRecord(saveDraft),
  ),
  defineCase(
    'POST /requests/:id/submit repeated',
    defineAccess(200, 404, 403, 403, 404),
    targetRecord(submitTrip),
  ),
  defineCase(
    'POST /requests/:id/withdraw',
    defineAccess(200, 404, 403, 403, 404),
    targetRecord(submitTrip),
  ),
  defineCase(
    'POST /requests/:id/decide',
    defineAccess(403, 404, 200, 200, 404),
    targetRecord(submitTrip, () => ({version: 1, decision: 'approve'})),
  ),
  defineCase(
    'POST /approvals/approve',
    allowSignedIn(200),
    attachBody(async fixture => ({
      items: [{id: (await submitTrip(fixture)).id, version: 1}],
    })),
  ),
];

export const ROUTE_CASES = [
  ...PUBLIC_CASES,
  ...READ_CASES,
  ...ATTENDANCE_CASES,
  ...UPLOAD_CASES,
  ...REQUEST_CASES,
  ...ADMIN_CASES,
];
