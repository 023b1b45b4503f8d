import {createTeam} from '@tallyday/dev/testing/company.js';
import {createJpeg} from '@tallyday/dev/testing/images.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {beforeEach} from 'vitest';

export const buildTrip = fields => ({
  type: 'mileage',
  date: '2026-06-01',
  fromPlace: 'Head office',
  toPlace: 'Port Klang',
  km: 25,
  purpose: 'Site inspection',
  ...fields,
});

const buildOvertime = fields => ({
  type: 'overtime',
  date: '2026-06-01',
  startTime: '18:00',
  endTime: '20:00',
  reason: 'Stock count',
  ...fields,
});

/**
 * Like `createTeam`, with 14 days of annual leave and a Meals category capped
 * at 100. `buildBody(type, fields)` returns a valid request for `staff`.
 */
export async function createRequestTeam(backend, options) {
  const team = await createTeam(backend, options);
  const leaveType = await team.hr.post('/admin/leave-types', {
    name: 'Annual leave',
    yearlyDays: 14,
    ...options?.leaveType,
  });
  const category = await team.hr.post('/admin/claim-categories', {
    name: 'Meals',
    capPerClaim: 100,
  });
  const receiptUrl = await team.staff.uploadImage(await createJpeg());
  const defaultsByType = {
    mileage: buildTrip(),
    overtime: buildOvertime(),
    punch_correction: {
      deviceTime: '2026-06-01T07:30:00.000+08:00',
      kind: 'in',
      reason: 'No signal at the gate',
    },
    leave: {
      leaveTypeId: leaveType.id,
      startDate: '2026-06-10',
      endDate: '2026-06-10',
    },
    claim: {
      categoryId: category.id,
      date: '2026-06-01',
      amount: 48.9,
      reason: 'Lunch with a client',
      attachments: [receiptUrl],
    },
  };
  const buildBody = (type, fields) => ({
    type,
    ...defaultsByType[type],
    ...fields,
  });
  return {
    ...team,
    leaveType,
    category,
    receiptUrl,
    buildBody,
    /** Returns the response to `staff`, whatever its status. */
    sendRequest: (type, fields) =>
      team.staff.send('POST', '/requests', buildBody(type, fields)),
    /** Returns the new request of `staff`. */
    postRequest: (type, fields) =>
      team.staff.post('/requests', buildBody(type, fields)),
  };
}

/** Returns `{backend, team}`; each test gets a new company in `team`. */
export function useRequestTeam() {
  const backend = useTestServer();
  const team = {};
  beforeEach(async () => {
    Object.assign(team, await createRequestTeam(backend));
  });
  return {backend, team};
}

/** Submits a request as `staff`, and returns it as the supervisor decided it. */
export async function createDecidedRequest(team, type, fields, decision) {
  const request = await team.postRequest(type, fields);
  return (await sendDecision(team.supervisor, request, decision)).body;
}

/** Approves, unless `fields` say otherwise. Returns the response. */
export function sendDecision(client, {id, version}, fields) {
  return client.send('POST', `/requests/${id}/decide`, {
    version,
    decision: 'approve',
    ...fields,
  });
}

export const REJECTION = {decision: 'reject', comment: 'Not agreed'};

export function sendWithdrawal(client, {id}) {
  return client.send('POST', `/requests/${id}/withdraw`, {});
}

export function listWarningCodes(request) {
  return request.warnings.map(warning => warning.code);
}

/** Reads every page of the list at `url`, two items at a time. */
export async function readAllItems(client, url) {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await client.get(
      `${url}${url.includes('?') ? '&' : '?'}limit=2&cursor=${cursor}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export async function readAllIds(client, url) {
  return (await readAllItems(client, url)).map(item => item.id);
}
