import {expect, test} from 'vitest';
import {
  formatDateRange,
  formatDateTime,
  formatDuration,
  formatMoney,
} from './format.js';

test.each([
  [0.6, 2, 'RM 0.60'],
  [0.636, 2, 'RM 0.636'],
  [123456.5, 2, 'RM 123,456.50'],
  [1500, 0, 'RM 1,500'],
])('%d with %d digits is %s', (amount, currencyDigits, expected) => {
  expect(formatMoney(amount, {currencySymbol: 'RM', currencyDigits})).toBe(
    expected,
  );
});

test.each([
  ['2026-06-22', '2026-06-22', 'Mon, 22 Jun'],
  ['2026-06-22', '2026-06-23', '22–23 Jun'],
  ['2026-12-30', '2027-01-05', '30 Dec – 5 Jan'],
])('%s to %s is %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test('an instant shows the time of its own offset', () => {
  expect(formatDateTime('2026-06-16T00:20:00.000+08:00')).toBe(
    'Tue, 16 Jun, 00:20',
  );
});

test('a duration omits a zero part', () => {
  expect([0, 5, 480, 134].map(formatDuration)).toEqual([
    '0 min',
    '5 min',
    '8 h',
    '2 h 14 min',
  ]);
});
