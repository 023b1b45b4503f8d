import {expect, test} from 'vitest';
import {EARLIEST_DATE} from './history.js';
import {resolveEffectiveDate} from './fieldTiming.js';
import {applyTermChanges, removeTerm} from './termChanges.js';
import {createTerms, getTerm} from './terms.js';

const CONTEXT = {
  today: '2026-06-17',
  addedDate: '2026-01-05',
  latestLockedMonth: null,
};
const FIRST_DAY = {addedDate: CONTEXT.today};
const TERMS = createTerms({baseSalary: 3000, otMultiplierWeekday: 1.5});

/** Applies each `[value, effectiveDate]` in turn. The change at index `n` starts version `n + 1`. */
function applyChanges(field, ...changes) {
  return changes.reduce(
    (terms, [value, effectiveDate], index) =>
      applyTermChanges(
        terms,
        {[field]: value},
        {...CONTEXT, effectiveDate, nextTermsVersion: index + 1},
      ).terms,
    TERMS,
  );
}

const listSalaries = (terms, ...monthDays) =>
  monthDays.map(monthDay => getTerm(terms, 'baseSalary', `2026-${monthDay}`));

test.each([
  ['baseSalary', {}, '2026-06-01'],
  ['baseSalary', {latestLockedMonth: '2026-03'}, '2026-06-01'],
  ['breakMinutes', {latestLockedMonth: '2026-06'}, '2026-07-01'],
  ['baseSalary', FIRST_DAY, EARLIEST_DATE],
  ['baseSalary', {...FIRST_DAY, latestLockedMonth: '2026-03'}, '2026-04-01'],
  ['baseSalary', {...FIRST_DAY, effectiveDate: '2026-06-10'}, '2026-06-10'],
  ['monthlyWorkDays', {effectiveDate: '2026-08-10'}, '2026-08-01'],
  ['workStart', {latestLockedMonth: '2026-06'}, '2026-06-17'],
  ['workStart', FIRST_DAY, EARLIEST_DATE],
  ['workStart', {...FIRST_DAY, latestLockedMonth: '2026-06'}, '2026-06-17'],
  ['timeZone', FIRST_DAY, EARLIEST_DATE],
  ['timeZone', {...FIRST_DAY, latestLockedMonth: '2026-03'}, '2026-06-17'],
  ['yearlyDays', {}, '2026-01-01'],
  ['yearlyDays', {effectiveDate: '2027-03-01'}, '2027-01-01'],
  ['isPaid', FIRST_DAY, null],
  ['isPaid', {effectiveDate: '2026-05-02'}, '2026-05-02'],
])('%s with %j applies from %s', (field, context, expectedDate) => {
  expect(resolveEffectiveDate(field, {...CONTEXT, ...context})).toBe(
    expectedDate,
  );
});

test('a value holds until the next dated one, in whatever order they are saved', () => {
  const terms = applyChanges(
    'baseSalary',
    [3000, '2026-08-01'],
    [4000, '2026-07-01'],
  );
  expect(listSalaries(terms, '06-30', '07-01', '07-31', '08-01')).toEqual([
    3000, 4000, 4000, 3000,
  ]);
});

test('an undated value is in force today, and keeps a future one', () => {
  const terms = applyChanges(
    'baseSalary',
    [3100, '2026-06-10'],
    [5000, '2026-09-01'],
    [3300],
  );
  expect(listSalaries(terms, '05-31', '06-01', '06-17', '09-01')).toEqual([
    3000, 3300, 3300, 5000,
  ]);
});

test("sending today's value back, or repeating a dated change, changes nothing", () => {
  const terms = applyChanges('baseSalary', [4100, '2026-06-17']);
  for (const effectiveDate of [undefined, '2026-06-17']) {
    expect(
      applyTermChanges(terms, {baseSalary: 4100}, {...CONTEXT, effectiveDate}),
    ).toEqual({terms, fieldChanges: []});
  }
});

test('undoing an undated change, or removing a dated one, restores the history', () => {
  expect(applyChanges('baseSalary', [30000], [3000])).toEqual(TERMS);
  const removeSalary = effectiveDate =>
    removeTerm(applyChanges('baseSalary', [4000, '2026-07-01']), {
      field: 'baseSalary',
      effectiveDate,
    });
  expect(removeSalary('2026-07-01').terms).toEqual(TERMS);
  expect(removeSalary('2026-07-02')).toBeNull();
  expect(removeSalary(EARLIEST_DATE)).toBeNull();
});

test('an undated multiplier reaches later submissions only, and a dated one all of its dates', () => {
  const field = 'otMultiplierWeekday';
  const changes = [[1.6, '2026-06-01'], [1.7], [1.8]];
  const listByVersion = (terms, date) =>
    [1, 2, 3, undefined].map(version => getTerm(terms, field, date, version));
  const terms = applyChanges(field, ...changes);
  expect(listByVersion(terms, '2026-05-20')).toEqual([1.5, 1.7, 1.8, 1.8]);
  expect(listByVersion(terms, '2026-06-20')).toEqual([1.6, 1.7, 1.8, 1.8]);
  const backDatedTerms = applyChanges(field, ...changes, [2, '2026-05-01']);
  expect(listByVersion(backDatedTerms, '2026-04-30')).toEqual([
    1.5, 1.7, 1.8, 1.8,
  ]);
  expect(listByVersion(backDatedTerms, '2026-06-20')).toEqual([2, 2, 2, 2]);
});
