// Decimal values travel as JavaScript numbers, which represent up to 15
// significant digits exactly. All arithmetic on fractions goes through big.js.
import Big from 'big.js';

// Groups of three, or the Indian groups of two before the last three.
const GROUPED_INTEGER = /^-?\d{1,3}([.,])(\d{2,3}\1)*\d{3}$/;
const PLAIN_INTEGER = /^-?\d*$/;

// One separator before three digits may be a thousands or a decimal separator.
const AMBIGUOUS_NUMBER = /^(-?[1-9]\d{0,2})[.,](\d{3})$/;

// Keeps the value finite.
const MAX_INPUT_LENGTH = 40;

export function hasAtMostDigits(value, fractionDigits) {
  return Number.isInteger(value) || Big(value).round(fractionDigits).eq(value);
}

export function sumDecimals(values) {
  return values.every(Number.isInteger)
    ? values.reduce((total, value) => total + value, 0)
    : values.reduce((total, value) => total.plus(value), Big(0)).toNumber();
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

function compactNumberText(text) {
  return text.normalize('NFKC').replace(/\s/g, '').replace('−', '-');
}

/**
 * Returns null unless `text` has two `readings`: as thousands and as decimals.
 * Each is a text with one meaning, and `error` asks for one of them.
 */
export function findAmbiguity(text) {
  const [, integerPart, digits] =
    compactNumberText(text).match(AMBIGUOUS_NUMBER) ?? [];
  if (!digits) {
    return null;
  }
  const decimalText = `${integerPart}.${digits}`;
  const readings = [
    integerPart + digits,
    digits.endsWith('0') ? String(Number(decimalText)) : `${decimalText}0`,
  ];
  return {readings, error: `Do you mean ${readings.join(' or ')}?`};
}

/**
 * Parses typed `text` into `{value}`, where blank text gives null, or `{error}`.
 * A lone comma or point is the decimal separator; with both, the last one is.
 * `1,200` is never read as 1.2: it has too many decimals, or is ambiguous. A
 * field that stays below 1,000 passes a `fractionDigits` of Infinity to allow it.
 */
export function parseDecimalInput(text, fractionDigits) {
  const compactText = compactNumberText(text);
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
  // A zero after three decimals only settles the ambiguity.
  if (fractionPart.replace(/^(\d{3})0$/, '$1').length > fractionDigits) {
    return {error: describeDigitLimit(fractionDigits)};
  }
  const ambiguity = Number.isFinite(fractionDigits) && findAmbiguity(text);
  if (ambiguity) {
    return {error: ambiguity.error};
  }
  return {value: Number(`${integerPart.replace(/[.,]/g, '')}.${fractionPart}`)};
}

export function sumField(records, field) {
  return sumDecimals(records.map(record => record[field]));
}
