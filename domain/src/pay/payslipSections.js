import {getMonth} from '../common/dates.js';
import {formatCount, formatDecimal, formatMonthName} from '../common/format.js';
import {filterItemsByType, PAYABLE_TYPES} from './payItems.js';
import {
  listAdjustmentRows,
  listCorrectionRows,
  listShortfallRows,
} from './settlementRows.js';

export const ADJUSTMENTS_TITLE = 'Adjustments';

function describeCarryOver(items) {
  const carriedItems = items.filter(item => item.isCarriedOver);
  if (carriedItems.length === 0) {
    return '';
  }
  const months = [...new Set(carriedItems.map(item => getMonth(item.date)))];
  const origin =
    months.length === 1 ? formatMonthName(months[0]) : 'earlier months';
  const qualifier = carriedItems.length < items.length ? 'partly ' : '';
  return `, ${qualifier}carried over from ${origin}`;
}

/** "11 of 22 days". */
export function formatProration({employedDays, totalDays}) {
  return `${employedDays} of ${formatCount(totalDays, 'day')}`;
}

function describeSalaryParts({salaryParts, currencyDigits}, termField) {
  return new Set(salaryParts.map(part => part[termField])).size > 1
    ? salaryParts.map(
        part =>
          `${formatCount(part.days, 'day')} at ${formatDecimal(part[termField], currencyDigits)}`,
      )
    : [];
}

function buildMonthlyRow(line, key, label, termField) {
  const detail =
    [
      ...(line.proration ? [formatProration(line.proration)] : []),
      ...describeSalaryParts(line, termField),
    ].join(' · ') || null;
  return {key, label, detail, amount: line[key], items: []};
}

function buildItemRows(line, isInSection) {
  return PAYABLE_TYPES.filter(({pay}) => isInSection(pay)).map(
    ({type, pay}) => {
      const items = filterItemsByType(line.items, type);
      if (items.length === 0) {
        return null;
      }
      const detail = [
        pay.describeItems(items) + describeCarryOver(items),
        pay.getNote?.(line),
      ]
        .filter(Boolean)
        .join(' · ');
      const {lineField: key, label} = pay;
      return {key, label, detail, amount: line[key], items};
    },
  );
}

/**
 * Groups a pay line of the API into `{title, isDeduction, rows}` sections and
 * omits empty ones. A row is `{key, label, detail, amount, items}`: `key` is the
 * line's field, if it has one, and `detail` may be null or have several lines.
 * `amount` is added to the net, or taken from it in a deduction.
 */
export function buildPayslipSections(line) {
  return [
    {
      title: 'Earnings',
      isDeduction: false,
      rows: [
        buildMonthlyRow(line, 'base', 'Base pay', 'baseSalary'),
        line.allowances > 0 &&
          buildMonthlyRow(
            line,
            'allowances',
            'Allowances',
            'monthlyAllowances',
          ),
        ...buildItemRows(line, pay => !pay.isReimbursement && !pay.isDeduction),
      ],
    },
    {
      title: 'Paid back to you',
      isDeduction: false,
      rows: buildItemRows(line, pay => pay.isReimbursement),
    },
    {
      title: 'Deductions',
      isDeduction: true,
      rows: buildItemRows(line, pay => pay.isDeduction),
    },
    {title: 'Corrections', isDeduction: false, rows: listCorrectionRows(line)},
    {
      title: ADJUSTMENTS_TITLE,
      isDeduction: false,
      rows: listAdjustmentRows(line),
    },
    {title: 'Shortfall', isDeduction: false, rows: listShortfallRows(line)},
  ]
    .map(section => ({...section, rows: section.rows.filter(Boolean)}))
    .filter(section => section.rows.length > 0);
}
