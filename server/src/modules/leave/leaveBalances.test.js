import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  createRequestTeam,
  REJECTION,
  sendDecision,
  sendWithdrawal,
} from '../requests/test/fixtures.js';

const backend = useTestServer();

const YEARLY_DAYS = 3;
const WORKING_DATES = [
  ...[23, 24, 25, 28, 29, 30, 31].map(day => `2026-12-${day}`),
  ...[1, 4, 5, 6, 7, 8].map(day => `2027-01-0${day}`),
];

const submissionArbitrary = fc.record({
  action: fc.constant('submit'),
  startIndex: fc.nat(WORKING_DATES.length - 3),
  extraDayCount: fc.nat(2),
  halfDayPart: fc.constantFrom(null, null, 'first', 'second'),
});
const outcomeArbitrary = fc.record({
  action: fc.constantFrom('approve', 'reject', 'withdraw'),
  requestIndex: fc.nat(3),
});
const batchesArbitrary = fc.array(
  fc.array(fc.oneof(submissionArbitrary, outcomeArbitrary), {
    minLength: 1,
    maxLength: 8,
  }),
  {minLength: 4, maxLength: 8},
);

function sendCommand(team, requests, command) {
  const {action, startIndex, extraDayCount, halfDayPart} = command;
  if (action === 'submit') {
    return team.sendRequest('leave', {
      startDate: WORKING_DATES[startIndex],
      endDate: WORKING_DATES[startIndex + (halfDayPart ? 0 : extraDayCount)],
      halfDay: halfDayPart !== null,
      halfDayPart,
    });
  }
  const request = requests[command.requestIndex % requests.length];
  return action === 'withdraw'
    ? sendWithdrawal(team.staff, request)
    : sendDecision(team.supervisor, request, action === 'reject' && REJECTION);
}

/** Returns one string for each half day that `requests` with `status` take in `year`. */
function listHalfDays(requests, status, year) {
  return requests
    .filter(request => request.status === status)
    .flatMap(({startDate, endDate, halfDayPart}) =>
      WORKING_DATES.filter(
        date => date >= startDate && date <= endDate && date.startsWith(year),
      ).flatMap(date =>
        (halfDayPart ? [halfDayPart] : ['first', 'second']).map(
          part => `${date} ${part}`,
        ),
      ),
    );
}

async function expectConsistentBalance(staff, requests, year) {
  const taken = listHalfDays(requests, 'approved', year);
  const pending = listHalfDays(requests, 'pending', year);
  const [balance] = (await staff.get(`/leave-balances?year=${year}`)).items;
  expect(balance).toMatchObject({
    taken: taken.length / 2,
    pending: pending.length / 2,
    available: YEARLY_DAYS - new Set([...taken, ...pending]).size / 2,
  });
  expect(balance.available).toBeGreaterThanOrEqual(0);
}

test('after any concurrent calls, a balance equals its requests and is not overdrawn', async () => {
  const statusCodes = new Set();
  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async batches => {
      const team = await createRequestTeam(backend, {
        leaveType: {yearlyDays: YEARLY_DAYS},
      });
      let requests = [];
      for (const batch of batches) {
        const responses = await Promise.all(
          batch
            .filter(({action}) => action === 'submit' || requests.length > 0)
            .map(command => sendCommand(team, requests, command)),
        );
        responses.forEach(({status}) => statusCodes.add(status));
        requests = (await team.staff.get('/requests?limit=200')).items;
        await expectConsistentBalance(team.staff, requests, '2026');
        await expectConsistentBalance(team.staff, requests, '2027');
      }
    }),
    {seed: 20261230, numRuns: 25},
  );
  expect([...statusCodes].sort()).toEqual([200, 201, 409, 422]);
});
