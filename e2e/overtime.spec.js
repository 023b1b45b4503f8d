import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {listRequests} from './support/requests.js';

test('the form shows the hours and the multiplier, past midnight too', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTeam(backend);
  const phone = await openPhone(staff);
  await phone.tapButtons('New request', 'Overtime');
  await phone.fillInputs({Reason: 'Late container arrival'});
  await phone.pickDateTime('Start', '18:00');
  await phone.pickDateTime('End', '18:20');
  await phone.tapControl('Submit');
  await phone.expectText('Overtime must be at least 30 minutes.');
  await phone.pickDateTime('End', '20:29');
  await phone.expectText('2 h', 'Weekday rate, 1.5×');
  await phone.pickDateTime('End', '08:00');
  await phone.expectText('12 h', 'Capped at 12 hours');
  await phone.auditScreen('overtime-form');

  await phone.pickDateTime('Date', '2026-05-30');
  await phone.pickDateTime('Start', '22:00');
  await phone.pickDateTime('End', '01:00');
  await phone.expectText('3 h', 'Rest day rate, 2×');
  await phone.tapButtons('Submit', 'Overtime');
  await phone.expectText('22:00–01:00 next day', 'At 2× the hourly rate');
  await phone.auditScreen('request-overtime');
  expect(await listRequests(staff)).toMatchObject([{hours: 3, multiplier: 2}]);
});
