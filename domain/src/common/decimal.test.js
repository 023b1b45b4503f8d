import {expect, test} from 'vitest';
import {findAmbiguity, parseDecimalInput} from './decimal.js';

test.each([
  ['12,5', 12.5],
  [' 12.5 ', 12.5],
  ['1.200,50', 1200.5],
  ['1,200.50', 1200.5],
  ['1 200,5', 1200.5],
  ['1\u202F200', 1200],
  ['1,200,000', 1200000],
  ['12,34,567.8', 1234567.8],
  ['１２．５', 12.5],
  [',5', 0.5],
  ['12.', 12],
  ['−5', -5],
  ['  ', null],
])('%j parses to %j', (text, expected) => {
  expect(parseDecimalInput(text, 2)).toEqual({value: expected});
});

test.each(['1,200', '1.200', '0.005'])('%j has too many decimals', text => {
  expect(parseDecimalInput(text, 2).error).toBe(
    'Use at most 2 decimals and no thousands separator, like 1200.5.',
  );
});

test.each([
  'abc',
  '1e3',
  '.',
  '-',
  '1,2,3',
  '1.2,5',
  '12 km',
  '1,200.5.5',
  '0x10',
])('%j is not a number', text => {
  expect(parseDecimalInput(text, 2)).toEqual({
    error: 'Enter a number, like 12.5.',
  });
});

test.each([
  ['3.500', 4, 'Do you mean 3500 or 3.5?', [3500, 3.5]],
  ['1,200', 3, 'Do you mean 1200 or 1.2?', [1200, 1.2]],
  [' 750.000', 3, 'Do you mean 750000 or 750?', [750000, 750]],
  ['−12,125', 3, 'Do you mean -12125 or -12.1250?', [-12125, -12.125]],
])(
  '%j with %d decimals asks which is meant, and both answers parse',
  (text, fractionDigits, error, expectedValues) => {
    expect(parseDecimalInput(text, fractionDigits)).toEqual({error});
    expect(
      findAmbiguity(text).readings.map(
        reading => parseDecimalInput(reading, fractionDigits).value,
      ),
    ).toEqual(expectedValues);
  },
);

test.each([
  ['0.725', 4, 0.725],
  ['1200.500', 3, 1200.5],
  ['1,200.500', 3, 1200.5],
  ['3.139', Infinity, 3.139],
])('%j with %d decimals has one meaning', (text, fractionDigits, value) => {
  expect(parseDecimalInput(text, fractionDigits)).toEqual({value});
});
