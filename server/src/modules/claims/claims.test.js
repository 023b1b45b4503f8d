import {expectFieldError} from '@tallyday/dev/testing/assertions.js';
import {createJpeg} from '@tallyday/dev/testing/images.js';
import {expect, test} from 'vitest';
import {
  createDecidedRequest,
  listWarningCodes,
  REJECTION,
  useRequestTeam,
} from '../requests/test/fixtures.js';

const {team} = useRequestTeam();

test('a claim needs a valid amount, date, reason and receipts', async () => {
  const foreignUrl = await team.supervisor.uploadImage(await createJpeg());
  for (const [field, value] of [
    ['amount', 0],
    ['amount', 100.01],
    ['amount', 1.005],
    ['date', '2026-06-02'],
    ['reason', ' '],
    ['attachments', []],
    ['attachments', Array(6).fill(team.receiptUrl)],
    ['attachments', [team.receiptUrl, foreignUrl]],
  ]) {
    expectFieldError(await team.sendRequest('claim', {[field]: value}), field);
  }
  expect((await team.supervisor.get('/notifications')).items).toEqual([]);
  expect((await team.sendRequest('claim', {amount: 100})).status).toBe(201);
});

test("an amount takes the currency's digits", async () => {
  await team.hr.patch('/admin/settings', {currency: 'JPY'});
  expectFieldError(await team.sendRequest('claim', {amount: 48.9}), 'amount');
  await team.hr.patch('/admin/settings', {currency: 'KWD'});
  expect((await team.postRequest('claim', {amount: 1.005})).amount).toBe(1.005);
});

test('five receipts keep their order through an edit and the submission', async () => {
  const {staff} = team;
  const content = await createJpeg();
  const attachments = await Promise.all(
    Array.from({length: 5}, () => staff.uploadImage(content)),
  );
  attachments.sort().reverse();
  const {id} = await team.postRequest('claim', {isDraft: true});
  await staff.patch(`/requests/${id}`, {attachments});
  await staff.post(`/requests/${id}/submit`, {});
  expect((await team.supervisor.get(`/requests/${id}`)).attachments).toEqual(
    attachments,
  );
});

test('a draft whose category was archived cannot be submitted', async () => {
  const {id} = await team.postRequest('claim', {isDraft: true});
  await team.hr.delete(`/admin/claim-categories/${team.category.id}`);
  expectFieldError(
    await team.staff.send('POST', `/requests/${id}/submit`, {}),
    'categoryId',
  );
});

test("over_monthly_cap counts the month's pending and approved claims", async () => {
  await team.hr.patch('/admin/settings', {monthlyClaimCap: 100.3});
  await createDecidedRequest(team, 'claim', {amount: 100});
  await createDecidedRequest(team, 'claim', {}, REJECTION);
  await team.postRequest('claim', {date: '2026-05-31'});
  await team.postRequest('mileage');
  await team.postRequest('claim', {amount: 0.1});
  expect(
    listWarningCodes(await team.postRequest('claim', {amount: 0.2})),
  ).toEqual([]);
  expect(
    (await team.postRequest('claim', {amount: 0.01})).warnings,
  ).toMatchObject([
    {
      code: 'over_monthly_cap',
      message:
        'This brings claims for June to RM 100.31. Anything above RM 100.30 is not paid.',
    },
  ]);
});
