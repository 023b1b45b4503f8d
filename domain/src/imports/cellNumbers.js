import {findAmbiguity, parseDecimalInput} from '../common/decimal.js';
import {getCellText, quoteCell} from './cellText.js';

// A spreadsheet shows this many digits; the rest is the noise of its formulas.
const SIGNIFICANT_DIGIT_COUNT = 15;

const EXPONENT_NOTATION = /^-?\d+([.,]\d+)?e[+-]?\d{1,2}$/i;
const SPACED_INTEGER = /^-?\d{1,3}([ '’]\d{3})+(?!\d)/;
const NUMBER_WITH_UNIT = /^([^\d.,−-][^\d−-]*)?([\d\s.,'’−-]*\d)(\D*)$/;

// Longer text is no number, and is not worth matching.
const MAX_TEXT_LENGTH = 60;

export const DAY_UNITS = ['d', 'day', 'days'];

const normalizeUnit = unit =>
  unit
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.]|,-$/g, '');

/** Returns the ways to write the currency beside an amount: "$", "SGD", "S$", "SG$". */
export function listCurrencyUnits({currency, currencySymbol}) {
  return [
    currency,
    ...[0, 1, 2].map(length => currency.slice(0, length) + currencySymbol),
  ].map(normalizeUnit);
}

/** Returns `{numberText, unit}`, with an empty `numberText` if `cell` has no number. */
function splitUnit(cell) {
  const text = getCellText(cell).normalize('NFKC');
  const [, prefix = '', numberText = '', suffix = ''] =
    (text.length <= MAX_TEXT_LENGTH && text.match(NUMBER_WITH_UNIT)) || [];
  return {
    numberText: numberText.replace(SPACED_INTEGER, integerText =>
      integerText.replace(/[ '’]/g, ''),
    ),
    unit: normalizeUnit(prefix + suffix),
  };
}

/** Returns the decimal separator that all of `numberTexts` imply, or null. */
function findDecimalSeparator(numberTexts, fractionDigits) {
  const getOtherSeparator = separator => (separator === '.' ? ',' : '.');
  const separators = new Set();
  for (const text of numberTexts) {
    const [last, previous] = (text.match(/[.,]/g) ?? []).reverse();
    if (last && !findAmbiguity(text)) {
      separators.add(last === previous ? getOtherSeparator(last) : last);
    } else if (last && fractionDigits < 3 && text.endsWith('0')) {
      // An amount of at most two decimals is not padded to three.
      separators.add(getOtherSeparator(last));
    }
  }
  return separators.size === 1 ? [...separators][0] : null;
}

/**
 * Returns `parseNumber(cell)` for `cells`, which can name one of `units` and have
 * `fractionDigits` decimals. The other cells decide whether 3,300 has a thousands
 * or a decimal separator.
 */
export function createNumberParser(cells, {units, fractionDigits}) {
  const decimalSeparator = findDecimalSeparator(
    cells
      .filter(cell => typeof cell === 'string')
      .map(cell => splitUnit(cell).numberText),
    fractionDigits,
  );
  return cell => {
    if (typeof cell === 'number') {
      return {value: Number(cell.toPrecision(SIGNIFICANT_DIGIT_COUNT))};
    }
    if (EXPONENT_NOTATION.test(getCellText(cell))) {
      return {value: Number(getCellText(cell).replace(',', '.'))};
    }
    const {numberText, unit} = splitUnit(cell);
    const {value = null} = parseDecimalInput(numberText, Infinity);
    if (value === null || /\d \d/.test(numberText)) {
      return {error: `${quoteCell(cell)} is not a number.`};
    }
    if (unit && !units.includes(unit)) {
      return {
        error: `${quoteCell(cell)} has another unit or currency. Write the number alone.`,
      };
    }
    const ambiguity = findAmbiguity(numberText);
    if (ambiguity && !decimalSeparator) {
      return {
        error: `${quoteCell(cell)} can be two numbers. Write ${ambiguity.readings.join(' or ')}.`,
      };
    }
    return ambiguity && !numberText.includes(decimalSeparator)
      ? {value: Number(ambiguity.readings[0])}
      : {value};
  };
}
