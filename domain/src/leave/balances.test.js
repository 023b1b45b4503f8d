import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createTerms} from '../terms/terms.js';
import {calculateBalance, chargeBalances, getBookableDays} from './balances.js';

const YEARS = [2026, 2027, 2028];

function buildLedger(terms, fields) {
  return {
    leaveTypeId: 'annual',
    name: 'Annual leave',
    terms: createTerms({
      yearlyDays: 14,
      carryOverLimit: 0,
      isProrated: false,
      ...terms,
    }),
    addedDate: '2026-06-01',
    employmentPeriods: [{startDate: '2020-01-01', endDate: null}],
    usage: [],
    entitlements: [],
    ...fields,
  };
}

test('the days left are exact, and null without a limit', () => {
  const usage = [{year: 2026, taken: 0.5, pending: 0}];
  expect(
    calculateBalance(buildLedger({yearlyDays: 1.1}, {usage}), 2026).available,
  ).toBe(0.6);
  const unlimited = buildLedger({yearlyDays: null, carryOverLimit: 5}, {usage});
  expect(calculateBalance(unlimited, 2027)).toMatchObject({
    carriedOver: 0,
    available: null,
  });
});

test.each([
  [12, [['2026-12-01', null]], 1],
  [
    14,
    [
      ['2026-01-01', '2026-03-31'],
      ['2026-11-01', null],
    ],
    6,
  ],
  [14.25, [['2020-01-01', null]], 14.25],
  [14.4, [['2026-01-02', null]], 14.4],
  [14, [['2027-01-01', null]], 0],
])('%d days over %j are prorated to %d', (yearlyDays, periods, expected) => {
  const employmentPeriods = periods.map(([startDate, endDate]) => ({
    startDate,
    endDate,
  }));
  const ledger = buildLedger(
    {yearlyDays, isProrated: true},
    {employmentPeriods},
  );
  expect(calculateBalance(ledger, 2026).entitled).toBe(expected);
});

test('a year without employment carries nothing', () => {
  const employmentPeriods = [{startDate: '2027-01-04', endDate: null}];
  const ledger = buildLedger({carryOverLimit: 5}, {employmentPeriods});
  expect(calculateBalance(ledger, 2027).carriedOver).toBe(0);
});

function isAffordable(usage, {yearlyDays, carryOverLimit}) {
  let carriedDays = 0;
  return usage.every(({pending}) => {
    const unusedDays = yearlyDays + carriedDays - pending;
    carriedDays = Math.min(unusedDays, carryOverLimit);
    return unusedDays >= 0;
  });
}

test('in any order of bookings, days are bookable exactly if no year is overdrawn by them', () => {
  const termsArbitrary = fc.record({
    yearlyDays: fc.nat(8),
    carryOverLimit: fc.nat(12),
  });
  const chargeArbitrary = fc.record({
    year: fc.constantFrom(...YEARS),
    days: fc.integer({min: 1, max: 12}),
  });
  fc.assert(
    fc.property(termsArbitrary, fc.array(chargeArbitrary), (terms, charges) => {
      let usage = YEARS.map(year => ({year, taken: 0, pending: 0}));
      const listBalances = () =>
        YEARS.map(year => calculateBalance(buildLedger(terms, {usage}), year));
      for (const charge of charges) {
        const balances = listBalances();
        const newUsage = usage.map(item =>
          item.year === charge.year
            ? {...item, pending: item.pending + charge.days}
            : item,
        );
        const isBookable =
          charge.days <= getBookableDays(balances[YEARS.indexOf(charge.year)]);
        expect(isBookable).toBe(isAffordable(newUsage, terms));
        if (isBookable) {
          usage = newUsage;
          expect(chargeBalances(balances, 'annual', [charge])).toEqual(
            listBalances(),
          );
        }
      }
    }),
    {seed: 20270101, numRuns: 500},
  );
});
