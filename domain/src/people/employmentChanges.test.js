import {expect, test} from 'vitest';
import {isTrackedOn} from './employment.js';
import {applyEmploymentChanges, findPeriodsError} from './employmentChanges.js';

const createPeriod = (start, end = null) => ({
  startDate: `2026-${start}`,
  endDate: end && `2026-${end}`,
});

/** Applies each `[monthDay, changes]` to someone who joined on 5 January. */
function applySteps(steps) {
  const first = {
    employmentPeriods: [createPeriod('01-05')],
    accessGaps: [],
    active: true,
  };
  return steps.reduce(
    ({employment}, [monthDay, changes]) =>
      applyEmploymentChanges(employment, changes, `2026-${monthDay}`),
    {employment: first},
  );
}

const DEPARTURE = ['06-05', {active: false}];
const RETURN = ['06-17', {active: true}];
const NOTICE = ['06-17', {terminationDate: '2026-06-30'}];

test.each([
  ['a notice', [NOTICE], true, [['01-05', '06-30']]],
  [
    'a withdrawn notice',
    [NOTICE, ['06-18', {terminationDate: null}]],
    true,
    [['01-05']],
  ],
  [
    'a repeated `active` during a notice',
    [NOTICE, RETURN],
    true,
    [['01-05', '06-30']],
  ],
  [
    'a deactivation during a notice',
    [NOTICE, ['06-18', {active: false}]],
    false,
    [['01-05', '06-30']],
  ],
  [
    'the day after a last day',
    [NOTICE, ['07-01', {}]],
    false,
    [['01-05', '06-30']],
  ],
  [
    'a passed last day that is extended',
    [NOTICE, ['07-01', {}], ['07-02', {terminationDate: '2026-07-31'}]],
    true,
    [['01-05', '07-31']],
  ],
  [
    'a later last day after a deactivation',
    [DEPARTURE, NOTICE],
    false,
    [['01-05', '06-30']],
  ],
  [
    'a return',
    [DEPARTURE, RETURN, RETURN],
    true,
    [['01-05', '06-05'], ['06-17']],
  ],
  [
    'a return on the next day',
    [DEPARTURE, ['06-06', {active: true}]],
    true,
    [['01-05']],
  ],
  [
    'a mistake',
    [DEPARTURE, ['06-17', {active: true, terminationDate: null}]],
    true,
    [['01-05']],
  ],
  [
    'a last day before the latest period',
    [
      DEPARTURE,
      RETURN,
      ['06-17', {active: false, terminationDate: '2026-06-12'}],
    ],
    false,
    [['01-05', '06-12']],
  ],
  [
    'the return of someone who never started',
    [['01-02', {active: false}], RETURN],
    true,
    [['06-17']],
  ],
])('%s', (_, steps, active, periods) => {
  expect(applySteps(steps)).toMatchObject({
    errors: null,
    employment: {
      active,
      employmentPeriods: periods.map(period => createPeriod(...period)),
    },
  });
});

test('days without access stay untracked after a reactivation', () => {
  const {employment} = applySteps([
    ['06-10', {active: false, terminationDate: '2026-06-30'}],
    RETURN,
  ]);
  expect(
    ['09', '10', '16', '17'].map(day =>
      isTrackedOn({...employment, addedDate: '2026-01-05'}, `2026-06-${day}`),
    ),
  ).toEqual([true, false, false, true]);
});

test.each([
  ['terminationDate', {terminationDate: '2026-01-04'}],
  ['joinDate', {joinDate: '2026-06-06'}],
  ['employmentPeriods', {employmentPeriods: [createPeriod('01-05')]}],
])('a former employee cannot get this %s: %j', (field, changes) => {
  expect(
    Object.keys(applySteps([DEPARTURE, ['06-17', changes]]).errors),
  ).toEqual([field]);
});

test.each([
  [[['02-01', '01-31']], /cannot end before/],
  [[['01-05'], ['03-01']], /must end before/],
  [[['01-05', '03-01'], ['03-01']], /must end before/],
])('the periods %j are refused', (periods, expectedMessage) => {
  expect(
    findPeriodsError(periods.map(period => createPeriod(...period))),
  ).toMatch(expectedMessage);
});
