import {expect, test} from 'vitest';
import {describeFieldChange} from './auditText.js';

/** Builds periods from alternating start and end dates, as `MM-DD` in 2026. */
function buildPeriods(monthDays) {
  const dates = monthDays.split(' ').map(monthDay => `2026-${monthDay}`);
  return dates.flatMap((startDate, index) =>
    index % 2 === 0 ? [{startDate, endDate: dates[index + 1] ?? null}] : [],
  );
}

test.each([
  [
    '01-05 04-21',
    '01-05 04-21 05-20',
    'Time away: left on 21 Apr 2026, returned on 20 May 2026',
  ],
  [
    '01-05 04-21 05-20',
    '01-05',
    'Time away removed: left on 21 Apr 2026, returned on 20 May 2026',
  ],
  [
    '01-05 04-21 05-20',
    '01-05 04-21 05-25',
    'Returned on: 20 May 2026 → 25 May 2026',
  ],
  [
    '01-05 04-21 05-20',
    '01-12 04-24 05-25',
    'Left on: 21 Apr 2026 → 24 Apr 2026; Returned on: 20 May 2026 → 25 May 2026',
  ],
  [
    '01-05 04-21 05-20',
    '01-05 02-06 03-02 04-21 05-20',
    'Time away: left on 6 Feb 2026, returned on 2 Mar 2026',
  ],
])('periods %s changed to %s read "%s"', (oldDates, newDates, expected) => {
  expect(
    describeFieldChange({
      field: 'employmentPeriods',
      oldValue: buildPeriods(oldDates),
      newValue: buildPeriods(newDates),
    }),
  ).toBe(expected);
});
