import {getMonth} from '../common/dates.js';
import {
  formatCount,
  formatDecimal,
  formatMoney,
  formatMonthName,
} from '../common/format.js';
import {formatKm} from '../mileage/trip.js';
import {filterItemsByType, sumItemField} from './payItems.js';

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

function describeOvertime(items) {
  return [...new Set(items.map(item => item.multiplier))]
    .sort((left, right) => left - right)
    .map(multiplier => {
      const hours = sumItemField(
        items.filter(item => item.multiplier === multiplier),
        'hours',
      );
      return `${formatDecimal(hours)} h at ${formatDecimal(multiplier)}×`;
    })
    .join(' · ');
}

const ITEM_ROWS = {
  overtimePay: {
    label: 'Overtime',
    type: 'overtime',
    describeItems: describeOvertime,
  },
  mileage: {
    label: 'Mileage',
    type: 'mileage',
    describeItems: items =>
      `${formatCount(items.length, 'trip')} · ${formatKm(sumItemField(items, 'km'))}`,
  },
  claims: {
    label: 'Claims',
    type: 'claim',
    describeItems: items => formatCount(items.length, 'claim'),
  },
  unpaidLeaveDeduction: {
    label: 'Unpaid leave',
    type: 'leave',
    describeItems: items => formatCount(sumItemField(items, 'days'), 'day'),
  },
};

/** "11 of 22 days". */
export function formatProration({employedDays, totalDays}) {
  return `${employedDays} of ${formatCount(totalDays, 'day')}`;
}

function buildMonthlyRow(line, key, label) {
  const detail = line.proration && formatProration(line.proration);
  return {key, label, detail, amount: line[key], items: []};
}

function buildItemRow(line, key) {
  const {label, type, describeItems} = ITEM_ROWS[key];
  const items = filterItemsByType(line.items, type);
  if (items.length === 0) {
    return null;
  }
  const capNote =
    type === 'claim' && line.claimsOverCap > 0
      ? ` · ${formatMoney(line.claimsOverCap, line)} over the monthly cap, not paid`
      : '';
  const detail = describeItems(items) + describeCarryOver(items) + capNote;
  return {key, label, detail, amount: line[key], items};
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
        buildItemRow(line, 'overtimePay'),
      ],
    },
    {
      title: 'Paid back to you',
      isDeduction: false,
      rows: [buildItemRow(line, 'mileage'), buildItemRow(line, 'claims')],
    },
    {
      title: 'Deductions',
      isDeduction: true,
      rows: [buildItemRow(line, 'unpaidLeaveDeduction')],
    },
  ]
    .map(section => ({...section, rows: section.rows.filter(Boolean)}))
    .filter(section => section.rows.length > 0);
}
