import {
  formatCount,
  formatDateNear,
  formatDuration,
  formatMoney,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {buildPayslipSections} from '@tallyday/domain/pay/payslipSections';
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

/** Formats a row of `buildPayslipSections`, with a minus sign for a deduction. */
export function formatRowAmount(line, section, row) {
  return `${section.isDeduction ? '− ' : ''}${formatMoney(row.amount, line)}`;
}

/** Returns `{value, detail, badge}`, each optional, for one of `line.items`. */
export function describePayItem(line, item) {
  return getRequestDescriptor(item.type).describePayItem(item, line);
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

/** Returns `{rateLabel, rate, formula, note}`, or undefined if `rowKey` uses no salary rate. */
export function describeDerivation(line, rowKey) {
  const dailyFormula = `${formatMoney(line.baseSalary, line)} ÷ ${formatCount(line.monthlyWorkDays, 'day')}`;
  const capNote =
    line.unpaidLeaveDeduction === line.base ? ' It stops at the base pay.' : '';
  return {
    overtimePay: {
      rateLabel: 'Hourly rate',
      rate: formatMoney(line.hourlyRate, line),
      formula: `${dailyFormula} ÷ ${formatDuration(line.dailyWorkMinutes)}`,
      note: 'Overtime is hours × multiplier × the exact hourly rate, rounded once.',
    },
    unpaidLeaveDeduction: {
      rateLabel: 'Daily rate',
      rate: formatMoney(line.dailyRate, line),
      formula: dailyFormula,
      note: `The deduction is days × the exact daily rate, rounded once.${capNote}`,
    },
  }[rowKey];
}

/** Names the rows of `line` that come from requests: "Overtime · Mileage". */
export function summarizePayLine(line) {
  return joinDetails(
    ...buildPayslipSections(line)
      .flatMap(section => section.rows)
      .map(row => row.items.length > 0 && row.label),
  );
}
