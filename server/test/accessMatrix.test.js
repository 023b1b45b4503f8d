import sql, {raw} from 'sql-template-tag';
import {beforeAll, describe, expect, test} from 'vitest';
import {expectError, expectFieldError} from '../../dev/testing/assertions.js';
import {createEmail} from '../../dev/testing/company.js';
import {TRIP} from '../../dev/testing/trip.js';
import {ROUTE_CASES} from './support/routeCases.js';
import {
  createReferences,
  REQUEST_BODIES,
  sendCall,
  useRouteFixture,
} from './support/routeFixture.js';

// The owner's salary, allowances, overtime pay, unpaid leave deduction and net pay.
const PAY_AMOUNTS = ['7351.27', '413.89', '106.03', '282.74', '7619.45'];

// The supervisor's delegation during a call by each of these roles, on 1 June.
const DELEGATION_RANGES = {
  expiredDelegate: {startDate: '2026-05-25', endDate: '2026-05-31'},
  delegate: {startDate: '2026-06-01', endDate: '2026-06-01'},
};

const QUEUE_ROUTE = /^\w+ \/(approvals|notifications)/;

const {backend, fixture, routeSchemas} = useRouteFixture();

/** Returns the texts that a response to `role` may not contain. `isQueueCall` is about the pending requests. */
function listHiddenTexts(role, isQueueCall) {
  const {owner, payslip, ownerPunch} = fixture;
  const payTexts = [...PAY_AMOUNTS, payslip.id];
  const personTexts = [...payTexts, owner.id, owner.name, 'Private clinic'];
  return (
    {
      owner: [],
      hr: [],
      supervisor: payTexts,
      colleague: personTexts,
      expiredDelegate: personTexts,
      delegate: isQueueCall ? [...payTexts, ownerPunch.id] : personTexts,
    }[role] ?? [...personTexts, owner.companyId]
  );
}

/** Creates a function that hashes, per table, the rows whose `column` equals `id`. The mail worker's tables change at any time. */
async function createRowHasher(column, id) {
  const tables = await backend.database.queryRows(
    raw(`SELECT table_name AS name FROM information_schema.columns
      WHERE table_schema = 'public' AND column_name = '${column}'
        AND table_name NOT IN ('mail_message', 'mail_quota')`),
  );
  const hashes = tables.map(
    ({name}) => `(SELECT sum(hashtext(entry::text)) FROM ${name} entry
      WHERE ${column} = '${id}') AS ${name}`,
  );
  return () => backend.database.queryRow(raw(`SELECT ${hashes.join(', ')}`));
}

let hashCompanyRows;
let hashOwnerRows;

beforeAll(async () => {
  hashCompanyRows = await createRowHasher(
    'company_id',
    fixture.owner.companyId,
  );
  hashOwnerRows = await createRowHasher('employee_id', fixture.owner.id);
});

/** Hashes the rows that a call by `role` with this `status` must not change. */
function hashProtectedRows(role, status) {
  if (status >= 400 || role === 'otherHr') {
    return hashCompanyRows();
  }
  return ['colleague', 'expiredDelegate'].includes(role)
    ? hashOwnerRows()
    : null;
}

/** Whether the call's `:id` is a request in the supervisor's queue, or a photo of one. */
async function targetsPendingRequest({params}) {
  const request = await backend.database.queryRow(sql`
    SELECT id FROM request LEFT JOIN request_attachment ON request_id = request.id
    WHERE ${params?.id ?? null} IN (id::text, upload_id::text)
      AND status = 'pending' AND approver_id = ${fixture.supervisor.id}`);
  return request !== undefined;
}

/** Unless `access` names them, delegates are colleagues, and a current one is the supervisor of a pending request. */
function addDelegateAccess(access, isPendingTarget) {
  return {
    expiredDelegate: access.colleague,
    delegate: isPendingTarget ? access.supervisor : access.colleague,
    ...access,
  };
}

test('every route of the route table is classified', () => {
  expect(new Set(ROUTE_CASES.map(({route}) => route))).toEqual(
    new Set(routeSchemas.keys()),
  );
});

test("the hidden amounts are those of the owner's payslip", () => {
  const {base, allowances, overtimePay, unpaidLeaveDeduction, net} =
    fixture.payslip;
  expect(
    [base, allowances, overtimePay, unpaidLeaveDeduction, net].map(String),
  ).toEqual(PAY_AMOUNTS);
});

for (const {title, route, access, buildCall} of ROUTE_CASES) {
  test(`access to ${title}`, async () => {
    const statuses = {};
    let call = await buildCall(fixture);
    const isPendingTarget = await targetsPendingRequest(call);
    const isQueueCall = isPendingTarget || QUEUE_ROUTE.test(route);
    const expectedStatuses = addDelegateAccess(access, isPendingTarget);
    for (const [role, expectedStatus] of Object.entries(expectedStatuses)) {
      if (role in DELEGATION_RANGES) {
        await fixture.supervisor.put('/me/delegation', {
          ...DELEGATION_RANGES[role],
          delegateId: fixture[role].id,
        });
      }
      call ??= await buildCall(fixture);
      const rowHashes = await hashProtectedRows(role, expectedStatus);
      const {status, rawBody} = await sendCall(fixture[role], route, call);
      statuses[role] = status;
      expect
        .soft(
          listHiddenTexts(role, isQueueCall).filter(text =>
            rawBody.includes(text),
          ),
          `texts disclosed to ${role}`,
        )
        .toEqual([]);
      expect
        .soft(
          await hashProtectedRows(role, expectedStatus),
          `rows changed by ${role}`,
        )
        .toEqual(rowHashes);
      if (status < 400) {
        call = null;
      }
    }
    expect(statuses).toEqual(expectedStatuses);
  });
}

test.each([
  ['owner', 'forbidden'],
  ['colleague', 'not_found'],
  ['otherHr', 'not_found'],
  ['supervisor', 'approved'],
  ['hr', 'approved'],
])('a bulk approval by %s has the outcome %s', async (role, outcome) => {
  const {id, version} = await fixture.owner.post('/requests', TRIP);
  expect(
    await fixture[role].post('/approvals/approve', {items: [{id, version}]}),
  ).toEqual({results: [{id, outcome}]});
});

test.each(['supervisor', 'hr'])('no list shows a draft to %s', async role => {
  const {owner} = fixture;
  await owner.post('/requests', {...TRIP, purpose: 'Unsent', isDraft: true});
  for (const url of [
    `/requests?employeeId=${owner.id}`,
    `/requests?employeeId=${owner.id}&status=draft`,
    '/requests?scope=team&status=draft',
    `/mileage/export?employeeId=${owner.id}`,
    '/mileage/export?scope=team',
    '/approvals?limit=200',
  ]) {
    expect(JSON.stringify(await fixture[role].get(url))).not.toContain(
      'Unsent',
    );
  }
});

describe("an otherwise valid call with one id of another company's", () => {
  let ownReferences;
  beforeAll(async () => {
    ownReferences = await createReferences(fixture.otherHr, fixture.otherHr);
  });

  test.each([
    ['leave', 'leaveTypeId'],
    ['claim', 'categoryId'],
    ['claim', 'attachments'],
  ])('%s: %s', async (type, field) => {
    const {otherHr} = fixture;
    const validBody = REQUEST_BODIES[type](ownReferences);
    const draft = await otherHr.post('/requests', {
      ...validBody,
      isDraft: true,
    });
    const body = {...validBody, [field]: REQUEST_BODIES[type](fixture)[field]};
    for (const call of [
      ['POST', '/requests', body],
      ['POST', '/requests', {...body, isDraft: true}],
      ['PATCH', `/requests/${draft.id}`, body],
    ]) {
      expectFieldError(await otherHr.send(...call), field);
    }
  });

  test('people: supervisorId and leaveTypeId', async () => {
    const {otherHr, supervisor, leaveTypeId} = fixture;
    const person = {
      name: 'Wei Jie',
      email: createEmail(),
      supervisorId: supervisor.id,
    };
    const url = `/admin/people/${otherHr.id}`;
    expectFieldError(
      await otherHr.send('POST', '/admin/people', person),
      'supervisorId',
    );
    expectFieldError(
      await otherHr.send('PATCH', url, {supervisorId: supervisor.id}),
      'supervisorId',
    );
    expectFieldError(
      await otherHr.send('PUT', `${url}/leave-entitlement`, {
        leaveTypeId,
        year: 2026,
        entitled: 5,
      }),
      'leaveTypeId',
    );
  });

  test('pay runs: lineId', async () => {
    const {otherHr, payslip} = fixture;
    const {id} = await otherHr.post('/admin/pay-runs/run', {month: '2026-06'});
    expectError(
      await otherHr.send('GET', `/admin/pay-runs/${id}/lines/${payslip.id}`),
      404,
      'not_found',
    );
  });
});
