// The payslip rows of what a line settles besides its own month.
import {addMonths} from '../common/dates.js';
import {formatDateNear, formatDecimal, getFirstName} from '../common/format.js';
import {OPEN_END_MONTH} from './adjustment.js';
import {formatMonthNear} from './corrections.js';
import {EARNED_PARTS} from './payItems.js';

function buildRow(key, label, detail, amount) {
  return {key, label, detail, amount, items: []};
}

/** Consecutive changes by one person on one date share their last line. */
function listChangeLines(changes, month) {
  const authorLines = changes.map(
    ({actorName, date}) =>
      `Changed by ${getFirstName(actorName)} on ${formatDateNear(date, month, 'd MMM')}`,
  );
  return changes.flatMap(({description}, index) =>
    authorLines[index] === authorLines[index + 1]
      ? description
      : [description, authorLines[index]],
  );
}

function describeParts(parts, currencyDigits) {
  return parts
    .map(({field, amount}) => {
      // A newer server can have other parts.
      const {label = 'Other'} =
        EARNED_PARTS.find(part => part.lineField === field) ?? {};
      return `${label} ${amount < 0 ? '−' : '+'}${formatDecimal(Math.abs(amount), currencyDigits)}`;
    })
    .join(' · ');
}

export function listCorrectionRows(line) {
  return line.correctionItems.map(
    ({month, description, amount, changes, parts}) => {
      const detailLines = [
        ...listChangeLines(changes, line.month),
        ...(parts.length > 1
          ? [describeParts(parts, line.currencyDigits)]
          : []),
      ];
      return buildRow(month, description, detailLines.join('\n'), amount);
    },
  );
}

function describeRepetition({month, endMonth}, lineMonth) {
  if (endMonth === null || endMonth === month) {
    return null;
  }
  const startText = formatMonthNear(month, lineMonth);
  return endMonth === OPEN_END_MONTH
    ? `Every month from ${startText}`
    : `${startText} to ${formatMonthNear(endMonth, lineMonth)}`;
}

/** The `key` of a row is its adjustment's id. */
export function listAdjustmentRows(line) {
  return line.adjustmentItems.map(item =>
    buildRow(
      item.id,
      item.description,
      describeRepetition(item, line.month),
      item.amount,
    ),
  );
}

export function listShortfallRows(line) {
  const {month, previousShortfall, shortfall, isShortfallOwed} = line;
  const formatOffsetMonth = offset =>
    formatMonthNear(addMonths(month, offset), month);
  return [
    buildRow(
      'previousShortfall',
      `From ${formatOffsetMonth(-1)}`,
      'What that month’s pay could not cover',
      -previousShortfall,
    ),
    buildRow(
      'shortfall',
      isShortfallOwed
        ? 'Owed to the company'
        : `Moved to ${formatOffsetMonth(1)}`,
      isShortfallOwed
        ? 'The last pay could not cover it. No later payslip deducts it.'
        : 'What this month’s pay could not cover',
      shortfall,
    ),
  ].filter(({amount}) => amount !== 0);
}
