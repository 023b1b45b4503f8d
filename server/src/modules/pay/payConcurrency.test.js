import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {getIsoWeekday, listDates} from '@tallyday/domain/common/dates';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import {expect, test, vi} from 'vitest';
import {
  AUGUST,
  buildOvertime,
  buildTrip,
  createPayrollFixture,
  JULY,
  JUNE,
} from './test/payFixture.js';

const backend = useTestServer();

const PROPERTY_TIMEOUT_MS = 600_000;
const MONTHS = [JUNE, JULY, AUGUST];
const WORK_DATES = listDates('2026-06-01', '2026-08-28').filter(
  date => getIsoWeekday(date) <= 5,
);

async function waitForBlockedQuery() {
  await vi.waitUntil(
    () =>
      backend.database.queryRow(sql`
        SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`),
    {timeout: 60_000},
  );
}

test('approvals that commit during a lock wait for the next run', async () => {
  const payroll = await createPayrollFixture(backend);
  const trip = await payroll.addApprovedRequest(buildTrip(25));
  const overtime = await payroll.submitRequest(buildOvertime('2026-06-02'));
  const claim = await payroll.submitRequest(payroll.buildClaim(50));
  const leave = await payroll.submitRequest(payroll.buildLeave('2026-06-08'));
  const june = await payroll.runMonth(JUNE);

  // The row lock blocks the assignment of items, which follows the recalculation.
  let lockPromise;
  let approvalPromise;
  await backend.database.runTransaction(async transaction => {
    await transaction.queryRows(
      sql`SELECT FROM request WHERE id = ${trip.id} FOR UPDATE`,
    );
    lockPromise = payroll.sendLock(june);
    await waitForBlockedQuery();
    approvalPromise = payroll.approveRequest(overtime);
    // The API queues behind the company lock; plain SQL commits at once.
    await backend.database.queryRows(sql`
      WITH approved_day AS (UPDATE leave_day SET is_approved = true WHERE request_id = ${leave.id})
      UPDATE request SET status = 'approved', decided_by_id = approver_id, decided_at = submitted_at
      WHERE id IN (${claim.id}, ${leave.id})`);
  });
  await approvalPromise;

  expect((await lockPromise).status).toBe(200);
  expect((await payroll.getStaffLine(june)).net).toBe(3015);
  expect(await payroll.calculateStaffLine(JULY)).toMatchObject({
    mileage: 0,
    overtimePay: 43.27,
    claims: 50,
    unpaidLeaveDeduction: 115.38,
  });
});

const operationArbitrary = fc.record({
  action: fc.constantFrom(
    'approve',
    'approve',
    'approve',
    'run',
    'lock',
    'runAndLock',
  ),
  month: fc.constantFrom(JUNE, ...MONTHS),
});

// The operations of one batch run concurrently.
const scenarioArbitrary = fc.record({
  submissions: fc.uniqueArray(
    fc.record({
      type: fc.constantFrom('claim', 'mileage', 'overtime', 'leave'),
      date: fc.constantFrom(...WORK_DATES),
    }),
    {selector: ({date}) => date, minLength: 12, maxLength: 12},
  ),
  batches: fc.array(
    fc.array(operationArbitrary, {minLength: 1, maxLength: 4}),
    {minLength: 6, maxLength: 12},
  ),
});

function buildRequest(payroll, {type, date}) {
  return {
    claim: payroll.buildClaim(60, date),
    mileage: buildTrip(25, date),
    overtime: buildOvertime(date),
    leave: payroll.buildLeave(date),
  }[type];
}

/** Returns the ids of the requests that the batches approved. */
async function executeBatches(payroll, pendingRequests, batches) {
  const approvedIds = [];
  const drafts = new Map();
  const actions = {
    async approve() {
      const request = pendingRequests.pop();
      if (request) {
        approvedIds.push((await payroll.approveRequest(request)).id);
      }
    },
    async run(month) {
      const {status, body} = await payroll.sendRun(month);
      expect([200, 409]).toContain(status);
      if (status === 200) {
        drafts.set(month, body);
      }
    },
    async lock(month) {
      if (drafts.has(month)) {
        const {status} = await payroll.sendLock(drafts.get(month));
        expect([200, 409]).toContain(status);
      }
    },
    async runAndLock(month) {
      await actions.run(month);
      await actions.lock(month);
    },
  };
  for (const batch of batches) {
    await Promise.all(batch.map(({action, month}) => actions[action](month)));
  }
  return approvedIds;
}

test(
  'each approved item is in exactly one locked run or still waits',
  async () => {
    const observedStates = new Set();
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async ({submissions, batches}) => {
        const payroll = await createPayrollFixture(backend, {
          settings: {monthlyClaimCap: 50},
        });
        const pendingRequests = await Promise.all(
          submissions.map(submission =>
            payroll.submitRequest(buildRequest(payroll, submission)),
          ),
        );
        const approvedIds = await executeBatches(
          payroll,
          pendingRequests,
          batches,
        );

        const payslips = (await payroll.staff.get('/payslips')).items;
        const paidItems = payslips.flatMap(({items, payRunId}) =>
          items.map(item => ({...item, payRunId})),
        );
        const waitingItems = (await payroll.calculateStaffLine('2026-09'))
          .items;
        expect(
          [...paidItems, ...waitingItems].map(item => item.requestId).sort(),
        ).toEqual(approvedIds.sort());
        for (const request of (await payroll.staff.get('/requests')).items) {
          const paidItem = paidItems.find(
            item => item.requestId === request.id,
          );
          expect(request.payRunId).toBe(paidItem?.payRunId ?? null);
        }
        paidItems.forEach(item => observedStates.add(`${item.type}:paid`));
        waitingItems.forEach(item =>
          observedStates.add(`${item.type}:waiting`),
        );
      }),
      {seed: 20260630, numRuns: 25},
    );
    // Each of the 4 types was seen both paid and waiting.
    expect(observedStates.size).toBe(8);
  },
  PROPERTY_TIMEOUT_MS,
);
