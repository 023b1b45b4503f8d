import {chooseInitialMonth} from './payMonths';

const createDraftRun = month => ({month, status: 'draft'});
const createLockedRun = month => ({month, status: 'locked'});

describe('chooseInitialMonth', () => {
  test.each([
    ['no run, late in the month', '2026-06-08', [], '2026-06'],
    ['no run, first week of the month', '2026-06-07', [], '2026-05'],
    ['no run, registration month', '2026-01-05', [], '2026-01'],
    ['only a draft', '2026-06-20', [createDraftRun('2026-05')], '2026-05'],
    ['an overdue month', '2027-02-20', [createLockedRun('2026-12')], '2027-01'],
    [
      'the current month locked',
      '2026-06-29',
      [createLockedRun('2026-06')],
      '2026-06',
    ],
    [
      'a draft after the lock',
      '2026-06-29',
      [createDraftRun('2026-07'), createLockedRun('2026-06')],
      '2026-07',
    ],
    [
      'a draft that skips a month',
      '2026-06-29',
      [createDraftRun('2026-06'), createLockedRun('2026-04')],
      '2026-05',
    ],
  ])('%s', (description, today, runs, expectedMonth) => {
    expect(
      chooseInitialMonth({runs, today, registrationDate: '2026-01-02'}),
    ).toBe(expectedMonth);
  });
});
