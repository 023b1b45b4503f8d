import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  calculateJuneLine,
  createClaim,
  createLeaveDay,
  createOvertime,
  createTrip,
} from './test/fixtures.js';

const JUNE_WORK_DAYS = [
  1, 2, 3, 4, 5, 8, 9, 10, 11, 12, 15, 16, 17, 18, 19, 22, 23, 24, 25, 26, 29,
  30,
];

const createRange = (min, max) =>
  fc.bigInt({min: BigInt(min), max: BigInt(max)});
const expenseArbitrary = createRange(1, 500_000);

// Amounts are in minor units and multipliers in ten-thousandths. The constants
// make exact halves frequent.
const scenarioArbitrary = fc
  .record({
    currencyDigits: fc.constantFrom(0, 2, 3),
    salary: fc.oneof(createRange(0, 2_000_000), createRange(0, 1e11)),
    allowances: createRange(0, 1e9),
    monthlyWorkDays: fc.oneof(createRange(1, 31), fc.constantFrom(2n, 6n, 20n)),
    dailyMinutes: fc.oneof(createRange(240, 480), fc.constantFrom(360n, 480n)),
    joinDay: fc.oneof(fc.integer({min: 1, max: 30}), fc.constantFrom(1, 16)),
    overtime: fc.array(
      fc.record({
        halfHours: createRange(1, 24),
        multiplier: fc.oneof(
          createRange(1, 40_000),
          fc.constantFrom(15_000n, 30_000n),
        ),
      }),
      {maxLength: 4},
    ),
    leaveHalfDays: fc.array(createRange(1, 2), {maxLength: 8}),
    claims: fc.array(expenseArbitrary, {maxLength: 4}),
    claimCap: fc.option(expenseArbitrary),
    paidClaims: createRange(0, 200_000),
    trips: fc.array(expenseArbitrary, {maxLength: 4}),
  })
  .map(scenario => {
    const workDays = JUNE_WORK_DAYS.filter(day => day >= scenario.joinDay);
    const leaveHalfDays = scenario.leaveHalfDays.slice(0, workDays.length);
    return {...scenario, workDays, leaveHalfDays};
  });

const getJuneDate = day => `2026-06-${String(day).padStart(2, '0')}`;

const sumIntegers = values =>
  values.reduce((total, value) => total + value, 0n);
const getMinimum = (left, right) => (left < right ? left : right);
const convertToDecimal = (units, digits) => Number(`${units}e-${digits}`);
const roundFraction = ([numerator, denominator]) =>
  (2n * numerator + denominator) / (2n * denominator);
const isExactHalf = ([numerator, denominator]) =>
  2n * (numerator % denominator) === denominator;

function buildFractions(scenario) {
  const {salary, monthlyWorkDays} = scenario;
  const employedDays = BigInt(scenario.workDays.length);
  const weightedHalfHours = sumIntegers(
    scenario.overtime.map(entry => entry.halfHours * entry.multiplier),
  );
  return {
    base: [salary * employedDays, 22n],
    allowances: [scenario.allowances * employedDays, 22n],
    overtimePay: [
      salary * weightedHalfHours * 30n,
      10_000n * monthlyWorkDays * scenario.dailyMinutes,
    ],
    deduction: [
      salary * sumIntegers(scenario.leaveHalfDays),
      2n * monthlyWorkDays,
    ],
  };
}

function calculateExpectedUnits(
  {claimCap, paidClaims, ...scenario},
  fractions,
) {
  const base = roundFraction(fractions.base);
  const claimedTotal = sumIntegers(scenario.claims);
  const payments = {
    base,
    allowances: roundFraction(fractions.allowances),
    overtimePay: roundFraction(fractions.overtimePay),
    claims:
      claimCap === null
        ? claimedTotal
        : getMinimum(claimedTotal, claimCap - getMinimum(claimCap, paidClaims)),
    mileage: sumIntegers(scenario.trips),
  };
  const dayCount = BigInt(scenario.workDays.length);
  const paidHalfDays = 2n * dayCount - sumIntegers(scenario.leaveHalfDays);
  const minimumPay = paidHalfDays >= 2n ? roundFraction([base, dayCount]) : 0n;
  const unpaidLeaveDeduction =
    paidHalfDays === 0n
      ? base
      : getMinimum(base - minimumPay, roundFraction(fractions.deduction));
  return {
    ...payments,
    unpaidLeaveDeduction,
    claimsOverCap: claimedTotal - payments.claims,
    net: sumIntegers(Object.values(payments)) - unpaidLeaveDeduction,
  };
}

function calculateActualLine({currencyDigits, ...scenario}) {
  const convertToMoney = units => convertToDecimal(units, currencyDigits);
  return calculateJuneLine({
    company: {
      currencyDigits,
      monthlyWorkDays: Number(scenario.monthlyWorkDays),
      breakMinutes: 480 - Number(scenario.dailyMinutes),
      monthlyClaimCap: scenario.claimCap && convertToMoney(scenario.claimCap),
    },
    employee: {
      baseSalary: convertToMoney(scenario.salary),
      monthlyAllowances: convertToMoney(scenario.allowances),
      joinDate: getJuneDate(scenario.joinDay),
    },
    earlierClaimsByMonth: {'2026-06': convertToMoney(scenario.paidClaims)},
    sources: [
      ...scenario.overtime.map(({halfHours, multiplier}) =>
        createOvertime(Number(halfHours) / 2, convertToDecimal(multiplier, 4)),
      ),
      ...scenario.claims.map(units => createClaim(convertToMoney(units))),
      ...scenario.trips.map(units => createTrip(1, convertToMoney(units))),
      ...scenario.leaveHalfDays.map((halfDays, index) =>
        createLeaveDay(getJuneDate(scenario.workDays[index]), {
          days: Number(halfDays) / 2,
        }),
      ),
    ],
  });
}

test('10,000 lines equal the result of exact fractions', () => {
  const coveredHalfCases = new Set();
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      const {currencyDigits} = scenario;
      const fractions = buildFractions(scenario);
      const line = calculateActualLine(scenario);
      const expectedUnits = calculateExpectedUnits(scenario, fractions);
      for (const [field, units] of Object.entries(expectedUnits)) {
        expect(line[field], field).toBe(
          convertToDecimal(units, currencyDigits),
        );
      }
      Object.keys(fractions)
        .filter(field => isExactHalf(fractions[field]))
        .forEach(field => coveredHalfCases.add(`${field}:${currencyDigits}`));
    }),
    {seed: 20260601, numRuns: 10_000},
  );
  // Each of the 4 rounded amounts hit an exact half at each of the 3 precisions.
  expect(coveredHalfCases.size).toBe(12);
});
