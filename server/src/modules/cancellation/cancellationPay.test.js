import {listDates} from '@tallyday/domain/common/dates';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createLeaveTeam, useLeaveTeam} from '../leave/test/leaveFixture.js';
import {sendDecision} from '../requests/test/fixtures.js';
import {
  cancelRequest,
  selectDates,
  sendCancellation,
} from './test/cancellationCalls.js';

const {backend, team} = useLeaveTeam();

function getEffect(client, {id}, range) {
  return client.get(
    `/requests/${id}/cancellation-effect?${new URLSearchParams(range)}`,
  );
}

async function lockJune() {
  team.setToday('2026-08-03');
  await team.lockMonth('2026-06');
}

test('cancelling 24 June of locked unpaid leave leaves 2 days taken, and July corrects 115.38', async () => {
  const leave = await team.takeLeave('2026-06-22', '2026-06-24', team.unpaid);
  await lockJune();
  const payslips = await team.staff.get('/payslips');
  await sendDecision(
    team.supervisor,
    await cancelRequest(team.staff, leave, selectDates('2026-06-24')),
  );

  expect((await team.getBalance(2026, team.unpaid)).taken).toBe(2);
  expect(await team.staff.get('/payslips')).toEqual(payslips);
  expect(await team.getPayLine('2026-07')).toMatchObject({
    corrections: 115.38,
    correctionItems: [{description: 'Correction for June: cancelled leave'}],
    net: 3115.38,
  });
  await team.lockMonth('2026-07');
  expect((await team.getPayLine('2026-08')).corrections).toBe(0);
});

test.each([
  ['mileage', -15, -15],
  ['claim', -48.9, -48.9],
  ['overtime', -43.27, null],
])(
  'a paid %s is taken back as previewed, and an unpaid one is never paid',
  async (type, amount, supervisorAmount) => {
    const {hr, supervisor} = team;
    const paid = await team.addApproved(type);
    await lockJune();
    const unpaid = await team.addApproved(type, {date: '2026-07-01'});

    expect(await getEffect(hr, paid)).toMatchObject({
      payDifference: amount,
      isCorrection: true,
    });
    expect(await getEffect(hr, unpaid)).toMatchObject({
      payDifference: amount,
      isCorrection: false,
    });
    expect(await getEffect(supervisor, paid)).toMatchObject({
      payChange: 'decrease',
      payDifference: supervisorAmount,
    });
    expect(await team.getRequest(paid)).toMatchObject({
      isCancelled: false,
      events: [{}, {}],
    });
    expect((await team.getPayLine('2026-07')).corrections).toBe(0);

    await cancelRequest(hr, paid);
    await cancelRequest(hr, unpaid);
    expect(await team.getPayLine('2026-07')).toMatchObject({
      corrections: amount,
      items: [],
    });
  },
);

test('the preview of leave spans locked and open months, and paid leave changes no pay', async () => {
  const {staff, supervisor} = team;
  const unpaidLeave = await team.takeLeave(
    '2026-06-30',
    '2026-08-03',
    team.unpaid,
  );
  const paidLeave = await team.takeLeave('2026-06-08', '2026-06-12');
  await lockJune();

  // A day of June, all of July and a day of August.
  expect(await getEffect(staff, unpaidLeave)).toMatchObject({
    days: 25,
    payDifference: 3230.76,
  });
  const pending = await cancelRequest(staff, paidLeave, {
    startDate: '2026-06-11',
  });
  expect(await getEffect(supervisor, pending)).toEqual({
    days: 2,
    remainingDays: 3,
    payChange: 'none',
    payDifference: null,
    isCorrection: false,
  });
});

test.each([0, 3000])(
  "a supervisor's preview does not depend on a salary of %d",
  async baseSalary => {
    await team.editStaff({baseSalary});
    const overtime = await team.addApproved('overtime');
    const leave = await team.takeLeave('2026-06-30', '2026-07-01', team.unpaid);
    await lockJune();
    for (const [request, range, payChange, isCorrection] of [
      [overtime, {}, 'decrease', true],
      [leave, {}, 'increase', true],
      [leave, selectDates('2026-07-01'), 'increase', false],
    ]) {
      expect(await getEffect(team.supervisor, request, range)).toMatchObject({
        payChange,
        payDifference: null,
        isCorrection,
      });
    }
  },
);

test('a date that passes from cancelled leave to unpaid leave is deducted by a correction', async () => {
  const paidLeave = await team.takeLeave('2026-06-19', '2026-06-20');
  await team.takeLeave('2026-06-20', '2026-06-22', team.unpaid);
  await team.editSettings({workDays: [1, 2, 3, 4, 5, 6]});
  await lockJune();
  await cancelRequest(team.hr, paidLeave);
  expect((await team.getPayLine('2026-07')).corrections).toBe(-115.39);
});

const WEEK = listDates('2026-06-22', '2026-06-26');
const DAILY_RATE = 100;

const callArbitrary = fc.record({
  role: fc.constantFrom('staff', 'supervisor', 'hr'),
  dates: fc.subarray(WEEK, {minLength: 1, maxLength: 2}),
});

test('overlapping cancellations, their retries and a lock, all at once, pay each day back once', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(callArbitrary, {minLength: 2, maxLength: 5}),
      async calls => {
        const company = await createLeaveTeam(backend);
        await company.editStaff({baseSalary: 26 * DAILY_RATE});
        const leave = await company.takeLeave(
          WEEK[0],
          WEEK.at(-1),
          company.unpaid,
        );
        company.setToday('2026-08-03');
        await company.lockMonth('2026-06');
        // Renews their expired tokens before the concurrent calls.
        await Promise.all([
          company.staff.get('/me'),
          company.supervisor.get('/me'),
        ]);
        const julyRun = await company.hr.post('/admin/pay-runs/run', {
          month: '2026-07',
        });

        const acceptedRanges = [];
        async function sendCall({role, dates}, index) {
          const response = await sendCancellation(company[role], leave, {
            ...selectDates(...dates),
            idempotencyKey: `key-${index}`,
          });
          if (response.status === 201) {
            acceptedRanges.push(dates);
          }
          return response.body.status === 'pending'
            ? sendDecision(company.supervisor, response.body)
            : response;
        }
        const responses = await Promise.all([
          company.hr.send('POST', `/admin/pay-runs/${julyRun.id}/lock`, {
            version: julyRun.version,
          }),
          ...calls.map(sendCall),
          ...calls.map(sendCall),
        ]);
        expect(
          responses.filter(({status}) => ![200, 201, 409].includes(status)),
        ).toEqual([]);

        const dayCount = WEEK.filter(date =>
          acceptedRanges.some(
            dates => date >= dates[0] && date <= dates.at(-1),
          ),
        ).length;
        const {items} = await company.staff.get(
          '/requests?type=cancellation&status=approved',
        );
        expect(items.reduce((total, {days}) => total + days, 0)).toBe(dayCount);
        expect((await company.getBalance(2026, company.unpaid)).taken).toBe(
          WEEK.length - dayCount,
        );
        const openMonth = responses[0].status === 200 ? '2026-08' : '2026-07';
        expect((await company.getPayLine(openMonth)).corrections).toBe(
          dayCount * DAILY_RATE,
        );
      },
    ),
    {seed: 20260624, numRuns: 12},
  );
});
