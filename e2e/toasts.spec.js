import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {fillTrip, submitTrip} from './support/requests.js';

/** Returns the text of each button under a grid of points on the toast. */
function listCoveredButtons({page}) {
  return page.getByTestId('toast').evaluate(toast => {
    const {left, right, top, bottom} = toast.getBoundingClientRect();
    const layer = toast.closest('[aria-modal], #root');
    const buttons = new Set();
    for (let x = left; x < right; x += 8) {
      for (let y = top; y < bottom; y += 8) {
        document
          .elementsFromPoint(x, y)
          .filter(
            element => element.role === 'button' && layer.contains(element),
          )
          .forEach(button => buttons.add(button.textContent));
      }
    }
    return [...buttons];
  });
}

test('a toast covers no button of a list or a sheet, and an amount keeps its symbol', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTeam(backend);
  for (let tripIndex = 0; tripIndex < 10; tripIndex += 1) {
    await submitTrip(staff, {toPlace: `Site ${tripIndex}`});
  }
  const phone = await openPhone(staff);
  await phone.tapControl('Log a trip');
  await fillTrip(phone);
  await phone.expectText(/^RM\u00A015\.00$/);
  await phone.tapControl('Submit');
  await phone.expectText('Trip sent to Aisha', /Site 5/);
  await expect.poll(() => listCoveredButtons(phone)).toEqual([]);
  await phone.auditScreen('toast-list');

  await phone.tapButtons(/^Head office/, 'Withdraw');
  await phone.setOffline(true);
  await phone.tapControl('Withdraw');
  await phone.expectText(/^Tallyday cannot be reached/);
  await expect.poll(() => listCoveredButtons(phone)).toEqual([]);
  await phone.auditScreen('toast-sheet');
});
