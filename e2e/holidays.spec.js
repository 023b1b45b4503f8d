import {createCompany} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {createPayTeam} from './support/payFixtures.js';

test('HR ticks and corrects the public holidays of a region', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  await hr.post('/admin/holidays', {date: '2026-01-01', name: 'New Year'});
  const phone = await openPhone(hr);

  await phone.tapButtons('Settings', 'Holidays');
  await phone.auditScreen('holidays-list');
  await phone.tapButtons('Add public holidays', 'Region');
  await phone.tapControl('Selangor', 'radio');
  await phone.expectText('Malaysia', /Already added$/, /CC BY-SA 4\.0/);
  await phone.tapControl('Thaipusam', 'checkbox');
  await phone.auditScreen('holidays-public');
  await phone.tapControl('Correct Labour Day');
  await phone.pickDateTime('Date', '2026-12-25');
  await phone.tapControl('Use this');
  await phone.expectText(/^Another holiday has this date/);
  await phone.pickDateTime('Date', '2026-05-04');
  await phone.tapButtons('Use this', 'Add 17 holidays');
  await phone.expectText('17 holidays added', 'Labour Day');

  const {items} = await hr.get('/admin/holidays');
  const datesByName = Object.fromEntries(
    items.map(({name, date}) => [name, date]),
  );
  expect(datesByName).toMatchObject({
    'New Year': '2026-01-01',
    'Labour Day': '2026-05-04',
  });
  expect(datesByName).not.toHaveProperty('Thaipusam');
});

test('a public holiday in a locked month starts unticked', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam({backend, setTime});
  await team.lockMonth('2026-05');
  const phone = await openPhone(team.hr);
  await phone.tapButtons('Settings', 'Holidays', 'Add public holidays');
  await expect(phone.getControl('Christmas Day', 'checkbox')).toBeChecked();
  await expect(phone.getControl('Labour Day', 'checkbox')).not.toBeChecked();
  await phone.expectText('Pay is locked up to May 2026');
});
