// Decimal values travel as JavaScript numbers, which represent up to 15
// significant digits exactly. All arithmetic on them goes through big.js.
import Big from 'big.js';

// Groups of three, or the Indian groups of two before the last three.
const GROUPED_INTEGER = /^-?\d{1,3}([.,])(\d{2,3}\1)*\d{3}$/;
const PLAIN_INTEGER = /^-?\d*$/;

// Keeps the value finite.
const MAX_INPUT_LENGTH = 40;

export function hasAtMostDigits(value, fractionDigits) {
  return Number.isInteger(value) || Big(value).round(fractionDigits).eq(value);
}

export function sumDecimals(values) {
  return values.reduce((total, value) => total.plus(value), Big(0)).toNumber();
}

export function describeDigitLimit(fractionDigits) {
  return fractionDigits === 0
    ? 'Use a whole number with no separators, like 1200.'
    : `Use at most ${fractionDigits} decimal${fractionDigits === 1 ? '' : 's'} and no thousands separator, like 1200.5.`;
}

function splitAtDecimalSeparator(text) {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const isRepeated = index >= 0 && text.indexOf(text[index]) !== index;
  return index < 0 || isRepeated
    ? [text, '']
    : [text.slice(0, index), text.slice(index + 1)];
}

/**
 * Parses typed `text` into `{value}`, where blank text gives null, or `{error}`.
 * A lone comma or point is the decimal separator; with both, the last one is.
 * More typed decimals than `fractionDigits` is an error, even if they are
 * zeros, so `1,200` is never read as 1.20.
 */
export function parseDecimalInput(text, fractionDigits) {
  const compactText = text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace('−', '-');
  if (compactText === '') {
    return {value: null};
  }
  const [integerPart, fractionPart] = splitAtDecimalSeparator(compactText);
  const isNumber =
    compactText.length <= MAX_INPUT_LENGTH &&
    /\d/.test(compactText) &&
    /^\d*$/.test(fractionPart) &&
    (PLAIN_INTEGER.test(integerPart) || GROUPED_INTEGER.test(integerPart));
  if (!isNumber) {
    return {error: `Enter a number, like ${fractionDigits ? '12.5' : '12'}.`};
  }
  if (fractionPart.length > fractionDigits) {
    return {error: describeDigitLimit(fractionDigits)};
  }
  return {value: Number(`${integerPart.replace(/[.,]/g, '')}.${fractionPart}`)};
}

export function sumField(records, field) {
  return sumDecimals(records.map(record => record[field]));
}
