import {expect, test} from 'vitest';
import {parseDecimalInput} from './decimal.js';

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
