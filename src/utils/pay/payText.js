import {sumDecimals} from '@tallyday/domain/common/decimal';
import {
  formatCount,
  formatDateNear,
  formatDuration,
  formatMoney,
  formatMonthName,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {calculateFormulaDeduction} from '@tallyday/domain/leave/leavePay';
import {buildPayslipSections} from '@tallyday/domain/pay/payslipSections';
import {getRequestType} from '@tallyday/domain/requests/requestTypes';
import {joinDetails} from '../common/text';
import {getRequestDescriptor} from '../requests/requestDescriptors';

export const TAX_NOTE =
  'Tax and statutory contributions are not calculated. Net pay is the amount before them.';

/** "Published Mon, 29 Jun", or null for a draft. */
export function describePublication({publishedAt, month}) {
  return (
    publishedAt &&
    `Published ${formatDateNear(getInstantDate(publishedAt), month)}`
  );
}

/** "RM 300.00", "− RM 200.00". */
export function formatSignedMoney(amount, currency, isNegative = amount < 0) {
  return `${isNegative ? '−\u00A0' : ''}${formatMoney(Math.abs(amount), currency)}`;
}

/** Formats a row of `buildPayslipSections`. */
export function formatRowAmount(line, section, {amount}) {
  return formatSignedMoney(amount, line, section.isDeduction || amount < 0);
}

/** Says what adding `change` to `line` does to its net. */
export function describeNetChange(line, change) {
  const balance = sumDecimals([line.net, -line.shortfall, change]);
  const shortfallText =
    balance < 0 ? `, with a shortfall of ${formatMoney(-balance, line)}` : '';
  return `${formatMonthName(line.month)}’s net pay becomes ${formatMoney(Math.max(0, balance), line)}${shortfallText}.`;
}

function findItemBasis(line, {type, date}) {
  return line.itemRates.find(
    entry => entry.type === type && entry.date === date,
  );
}

function describeItemRate(line, item) {
  const basis = findItemBasis(line, item);
  const {rateField} = (basis && getRequestType(item.type)?.pay) ?? {};
  return (
    rateField &&
    `${formatMoney(basis[rateField], line)} ${rateField === 'hourlyRate' ? 'an hour' : 'a day'}`
  );
}

/** Returns `{value, detail, badge}`, each optional, for one of `line.items`. */
export function describePayItem(line, item) {
  const description = getRequestDescriptor(item.type).describePayItem(
    item,
    line,
  );
  return {
    ...description,
    detail: joinDetails(description.detail, describeItemRate(line, item)),
  };
}

/** Returns the items that no row of `sections` holds: only a newer server knows their type. */
export function listUngroupedItems(line, sections) {
  const groupedTypes = new Set(
    sections
      .flatMap(({rows}) => rows)
      .flatMap(({items}) => items)
      .map(({type}) => type),
  );
  return line.items.filter(({type}) => !groupedTypes.has(type));
}

function describeDeduction(line, items) {
  const formulaAmount = calculateFormulaDeduction(items, {
    getBasis: date => findItemBasis(line, {...items[0], date}) ?? line,
    currencyDigits: line.currencyDigits,
  });
  if (line.unpaidLeaveDeduction > formulaAmount) {
    return 'Every working day was unpaid leave, so the deduction is the whole base pay.';
  }
  const note = 'The deduction is days × the exact daily rate, rounded once.';
  if (line.unpaidLeaveDeduction === formulaAmount) {
    return note;
  }
  return line.unpaidLeaveDeduction === line.base
    ? `${note} It stops at the base pay.`
    : `${note} It stops where one working day’s pay remains.`;
}

/** Returns `{rateLabel, rate, formula, note}`, or undefined if `row` uses no salary rate. */
export function describeDerivation(line, row) {
  const bases = row.items.map(item => findItemBasis(line, item) ?? line);
  const basis = bases.includes(line) ? line : (bases.at(-1) ?? line);
  const dailyFormula = `${formatMoney(basis.baseSalary, line)} ÷ ${formatCount(basis.monthlyWorkDays, 'day')}`;
  const rateNote =
    new Set(row.items.map(item => describeItemRate(line, item))).size > 1
      ? ' A date that had another rate shows it.'
      : '';
  return {
    overtimePay: () => ({
      rateLabel: 'Hourly rate',
      rate: formatMoney(basis.hourlyRate, line),
      formula: `${dailyFormula} ÷ ${formatDuration(basis.dailyWorkMinutes)}`,
      note: `Overtime is hours × multiplier × the exact hourly rate, rounded once.${rateNote}`,
    }),
    unpaidLeaveDeduction: () => ({
      rateLabel: 'Daily rate',
      rate: formatMoney(basis.dailyRate, line),
      formula: dailyFormula,
      note: describeDeduction(line, row.items) + rateNote,
    }),
  }[row.key]?.();
}

/** Names the rows of `line` that come from requests or adjustments: "Overtime · Mileage". */
export function summarizePayLine(line) {
  return joinDetails(
    ...buildPayslipSections(line)
      .flatMap(section => section.rows)
      .map(row => row.items.length > 0 && row.label),
    line.adjustmentItems.length > 0 && 'Adjustments',
  );
}
