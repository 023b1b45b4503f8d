import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';

test('a time zone is found by its cities, country and former name', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createTeam(backend);
  const phone = await openPhone(hr);
  await phone.tapButtons('Settings', 'Selat Logistics');
  for (const [searchText, label] of [
    ['Mumbai', 'Kolkata, Asia'],
    ['Kyiv', 'Kyiv, Europe'],
    ['Kolkata', 'Kolkata, Asia'],
    ['Kathmandu', 'Kathmandu, Asia'],
    ['calcutta', 'Kolkata, Asia'],
    ['nepal', 'Kathmandu, Asia'],
    ['koln', 'Berlin, Europe'],
    ['melbourne', 'Melbourne, Australia'],
  ]) {
    await phone.pickOption('Time zone', label, searchText);
    await phone.expectText(label);
  }
  await phone.tapControl('Time zone');
  await phone.auditScreen('time-zones');

  // Indiana, Sydney in Nova Scotia and Kuala Belait in Brunei match too.
  for (const [searchText, label] of [
    ['India', 'Kolkata, Asia'],
    ['Sydney', 'Sydney, Australia'],
    ['kuala ', 'Kuala Lumpur, Asia'],
  ]) {
    await phone.fillInputs({Search: searchText});
    await expect(phone.activeLayer.getByRole('radio').first()).toContainText(
      label,
    );
  }
});
