import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {expect, test} from 'vitest';
import {AUGUST, createPayrollFixture, JULY, JUNE} from './test/payFixture.js';

const backend = useTestServer();

const ADJUSTMENTS_URL = '/admin/pay-adjustments';

const lockStaffLine = async (payroll, month) =>
  payroll.getStaffLine(await payroll.lockMonth(month));

test('adjustments are added to the net of their month, and survive a rerun', async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.addAdjustment(500, {description: ' Bonus '});
  const draft = await payroll.runMonth(JUNE);
  await payroll.addAdjustment(-200);
  expectError(await payroll.sendLock(draft), 409, 'pay_run_stale');
  expect(await lockStaffLine(payroll, JUNE)).toMatchObject({
    adjustments: 300,
    net: 3300,
    items: [],
    adjustmentItems: [
      {description: 'Bonus', amount: 500},
      {description: 'Advance', amount: -200},
    ],
  });
  expect((await payroll.calculateStaffLine(JULY)).net).toBe(3000);
});

test('a shortfall moves to the next run, and both payslips show it', async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.addAdjustment(-3400);
  const june = await payroll.lockMonth(JUNE);
  expect(await payroll.listLines(june, 'flag=shortfall')).toMatchObject([
    {net: 0, shortfall: 400, isShortfallOwed: false},
  ]);
  expect(await lockStaffLine(payroll, JULY)).toMatchObject({
    net: 2600,
    previousShortfall: 400,
    shortfall: 0,
  });
  expect((await payroll.calculateStaffLine(AUGUST)).net).toBe(3000);
});

test("a leaver's shortfall is shown once, as owed", async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.addAdjustment(-3400);
  await payroll.lockMonth(JUNE);
  await payroll.editStaff({terminationDate: '2026-06-15'});
  expect(await lockStaffLine(payroll, JULY)).toMatchObject({
    corrections: -1500,
    previousShortfall: 400,
    shortfall: 1900,
    isShortfallOwed: true,
    net: 0,
  });
  expect(await payroll.calculateStaffLine(AUGUST)).toBeUndefined();
});

test('an adjustment stops repeating when employment ends, but a leaver can get a new one', async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.addAdjustment(100, {endMonth: '2026-12'});
  await payroll.editStaff({terminationDate: '2026-07-01'});
  expect((await payroll.calculateStaffLine(JULY)).adjustments).toBe(100);
  expect(await payroll.calculateStaffLine(AUGUST)).toBeUndefined();
  await payroll.addAdjustment(250, {month: AUGUST});
  expect((await payroll.calculateStaffLine(AUGUST)).net).toBe(250);
});

test('a return resumes no adjustment of the earlier employment', async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.addAdjustment(-100, {endMonth: '2026-12'});
  await payroll.editStaff({terminationDate: '2026-07-15'});
  await payroll.editStaff({active: true});
  await payroll.addAdjustment(30, {month: AUGUST, endMonth: '2026-12'});
  expect((await payroll.calculateStaffLine(JULY)).adjustments).toBe(-100);
  expect((await payroll.calculateStaffLine(AUGUST)).adjustments).toBe(30);
  expect((await payroll.calculateStaffLine('2026-09')).adjustments).toBe(30);
});

test('a change or a removal reaches only unlocked months, and is audited', async () => {
  const {hr, staff, ...payroll} = await createPayrollFixture(backend);
  const {id} = await payroll.addAdjustment(-200, {endMonth: AUGUST});
  const url = `${ADJUSTMENTS_URL}/${id}`;
  await payroll.lockMonth(JUNE);
  expect(await hr.patch(url, {amount: -150})).toMatchObject({endMonth: AUGUST});
  expectError(
    await hr.send('PATCH', url, {month: JULY}),
    409,
    'pay_run_locked',
  );
  await payroll.lockMonth(JULY);
  await hr.delete(url);
  await payroll.lockMonth(AUGUST);
  const {items} = await staff.get('/payslips');
  expect(items.map(line => line.net)).toEqual([3000, 2850, 2800]);
  const history = await hr.get(
    `/admin/audit-events?employeeId=${staff.id}&limit=3`,
  );
  expect(history.items).toMatchObject([
    {action: 'removed', subjectName: 'Advance'},
    {
      action: 'changed',
      changes: [{field: 'amount', oldValue: -200, newValue: -150}],
    },
    {action: 'added', actorName: 'Hana Idris'},
  ]);
});

test('a locked month cannot be adjusted, but a retry still finds its adjustment', async () => {
  const {hr, staff, ...payroll} = await createPayrollFixture(backend);
  const body = {
    employeeId: staff.id,
    month: JUNE,
    amount: 50,
    description: 'Bonus',
  };
  const sendAddition = idempotencyKey =>
    hr.send('POST', ADJUSTMENTS_URL, {...body, idempotencyKey});
  const responses = await Promise.all(['first', 'first'].map(sendAddition));
  expect(responses.map(({status}) => status).sort()).toEqual([200, 201]);
  await payroll.lockMonth(JUNE);
  const {body: adjustment} = await sendAddition('first');
  expect((await hr.get(`${ADJUSTMENTS_URL}?month=${JUNE}`)).items).toEqual([
    adjustment,
  ]);
  const url = `${ADJUSTMENTS_URL}/${adjustment.id}`;
  for (const response of [
    await sendAddition('second'),
    await hr.send('PATCH', url, {amount: 60}),
    await hr.send('DELETE', url),
  ]) {
    expectError(response, 409, 'pay_run_locked');
  }
});

test('bad input names its field', async () => {
  const {hr, addAdjustment} = await createPayrollFixture(backend);
  const {id} = await addAdjustment(50);
  for (const [field, value] of [
    ['amount', 0],
    ['amount', 1.005],
    ['endMonth', '2026-05'],
    ['description', ' '],
  ]) {
    expectFieldError(
      await hr.send('PATCH', `${ADJUSTMENTS_URL}/${id}`, {[field]: value}),
      field,
    );
  }
});
