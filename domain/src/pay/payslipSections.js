import {getMonth} from '../common/dates.js';
import {formatCount, formatMonthName} from '../common/format.js';
import {filterItemsByType, PAYABLE_TYPES} from './payItems.js';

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

function buildMonthlyRow(line, key, label) {
  const detail = line.proration && formatProration(line.proration);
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
 * line's field, `detail` may be null, and `amount` is never negative.
 */
export function buildPayslipSections(line) {
  return [
    {
      title: 'Earnings',
      isDeduction: false,
      rows: [
        buildMonthlyRow(line, 'base', 'Base pay'),
        line.allowances > 0 &&
          buildMonthlyRow(line, 'allowances', 'Allowances'),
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
  ]
    .map(section => ({...section, rows: section.rows.filter(Boolean)}))
    .filter(section => section.rows.length > 0);
}
