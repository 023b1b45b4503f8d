import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  calculateExpectedParts,
  isEmployed,
  listMonthDates,
  sumIntegers,
} from './test/payModel.js';
import {createPaySimulation, DATES, MONTHS} from './test/payOperations.js';

const backend = useTestServer();

const PROPERTY_TIMEOUT_MS = 600_000;

const createOperationArbitrary = (...names) =>
  fc.noBias(
    fc.record({
      name: fc.constantFrom(...names),
      date: fc.constantFrom(...DATES),
      choice: fc.integer({min: 0, max: 500_000}),
    }),
  );

// The operations before one lock.
const monthArbitrary = fc.array(
  fc.oneof(
    createOperationArbitrary('approveRequest'),
    createOperationArbitrary(
      'approveRequest',
      'changeSalary',
      'toggleHoliday',
      'addAdjustment',
    ),
    createOperationArbitrary(
      'changeAllowances',
      'changeWorkWeek',
      'changeBreak',
      'changeWorkDayCount',
      'changeCap',
      'cancelRequest',
      'addPerson',
      'changeJoinDate',
      'changeLastDay',
    ),
  ),
  {minLength: 4, maxLength: 10},
);

const convertToCents = amount => BigInt(Math.round((amount ?? 0) * 100));
const findLine = (run, person) =>
  run?.lines.find(line => line.employeeId === person.id);

function getSignedCents(line, field) {
  return (
    convertToCents(line?.[field]) *
    (field === 'unpaidLeaveDeduction' ? -1n : 1n)
  );
}

function checkCorrectedLines({company, lockedRuns}, person) {
  const corrections = lockedRuns.flatMap(
    run => findLine(run, person)?.correctionItems ?? [],
  );
  for (const run of lockedRuns) {
    const expectedParts = calculateExpectedParts(company, person, run.month);
    const paidCents = sumIntegers([
      ...Object.keys(expectedParts).map(field =>
        getSignedCents(findLine(run, person), field),
      ),
      ...corrections
        .filter(({month}) => month === run.month)
        .map(({amount}) => convertToCents(amount)),
    ]);
    expect(paidCents, run.month).toBe(
      sumIntegers(Object.values(expectedParts)),
    );
  }
}

function checkLatestLine({company, lockedRuns}, person) {
  const {month} = lockedRuns.at(-1);
  const line = findLine(lockedRuns.at(-1), person);
  const previousLine = findLine(lockedRuns.at(-2), person);
  const dates = listMonthDates(month);
  const isRepeated = dates.some(date => isEmployed(person, date));
  const balance = sumIntegers([
    ...Object.values(calculateExpectedParts(company, person, month)),
    ...(line?.correctionItems ?? []).map(({amount}) => convertToCents(amount)),
    ...person.adjustments
      .filter(
        entry =>
          entry.month === month ||
          (isRepeated && entry.month < month && entry.endMonth >= month),
      )
      .map(({cents}) => cents),
    previousLine?.isShortfallOwed
      ? 0n
      : -convertToCents(previousLine?.shortfall),
  ]);
  expect([line?.net, line?.shortfall].map(convertToCents)).toEqual(
    balance < 0n ? [0n, -balance] : [balance, 0n],
  );
  expect(line?.isShortfallOwed ?? false).toBe(
    balance < 0n && person.lastDay <= dates.at(-1),
  );
}

test(
  'no locked line changes, and each plus its corrections equals a calculation from the final inputs',
  async () => {
    const coveredCases = new Set();
    await fc.assert(
      fc.asyncProperty(
        fc.tuple(...MONTHS.map(() => monthArbitrary)),
        async months => {
          const simulation = await createPaySimulation(backend);
          const {payroll, people, lockedRuns, operations} = simulation;
          for (const monthOperations of months) {
            for (const operation of monthOperations) {
              await operations[operation.name](operation);
            }
            await operations.lockMonth();
            for (const person of people) {
              checkLatestLine(simulation, person);
              checkCorrectedLines(simulation, person);
            }
          }
          for (const run of lockedRuns) {
            expect(await payroll.listLines(run)).toEqual(run.lines);
            run.lines
              .flatMap(line => [
                ...line.correctionItems.flatMap(({reasons}) => reasons),
                ...['previousShortfall', 'isShortfallOwed'].filter(
                  field => line[field],
                ),
              ])
              .forEach(name => coveredCases.add(name));
          }
        },
      ),
      {seed: 20260710, numRuns: 30, endOnFailure: true},
    );
    expect([...coveredCases]).toEqual(
      expect.arrayContaining([
        'salary',
        'allowances',
        'work week',
        'break',
        'work days a month',
        'claim cap',
        'holiday',
        'join date',
        'last day',
        'cancelled leave',
        'cancelled claim',
        'previousShortfall',
        'isShortfallOwed',
      ]),
    );
  },
  PROPERTY_TIMEOUT_MS,
);
