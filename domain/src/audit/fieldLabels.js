// How History and the forms name a field and its values. A formatter takes the
// value and `{currencySymbol, currencyDigits, distanceUnit, namesById}`.
import {
  formatCount,
  formatDate,
  formatDateWithYear,
  formatDecimal,
  formatDuration,
  formatMoney,
  formatMonth,
} from '../common/format.js';
import {formatRateTable} from '../mileage/priceText.js';
import {formatWorkDays} from '../schedules/weekdays.js';

/** The fields whose values are keys of `namesById`. */
export const PERSON_ID_FIELDS = ['supervisorId', 'successorId'];

/** "5 Jan 2026 – 29 May 2026", "Since 1 Jul 2026". */
export function formatPeriod({startDate, endDate}) {
  return endDate
    ? `${formatDateWithYear(startDate)} – ${formatDateWithYear(endDate)}`
    : `Since ${formatDateWithYear(startDate)}`;
}

function formatPlainValue(value) {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return typeof value === 'number' ? formatDecimal(value) : String(value);
}

const formatName = (id, {namesById}) => namesById[id];
const formatDays = dayCount => formatCount(dayCount, 'day');
const formatMultiplier = multiplier => `${formatDecimal(multiplier)}×`;
const formatRole = role => (role === 'hr' ? 'HR administrator' : 'Staff');
const formatPeriods = periods => periods.map(formatPeriod).join(', ');

const INHERITED = 'Same as the company';

// [label, formatter, text for null]. Any other field is named by its words.
const FIELDS = {
  email: ['E-mail'],
  role: ['Role', formatRole],
  supervisorId: ['Supervisor', formatName],
  successorId: ['Reports go to', formatName, 'HR'],
  active: ['Access'],
  joinDate: ['Join date', formatDateWithYear],
  terminationDate: ['Last day', formatDateWithYear],
  employmentPeriods: ['Employment', formatPeriods],
  baseSalary: ['Base salary', formatMoney],
  monthlyAllowances: ['Allowances', formatMoney],
  workStart: ['Work starts', String, INHERITED],
  workEnd: ['Work ends', String, INHERITED],
  workDays: ['Work days', formatWorkDays, INHERITED],
  timeZone: ['Time zone', timeZone => timeZone.replaceAll('_', ' ')],
  breakMinutes: ['Break', formatDuration],
  graceMinutes: ['Grace period', formatDuration],
  otMultiplierWeekday: ['Work day overtime', formatMultiplier],
  otMultiplierRestDay: ['Rest day overtime', formatMultiplier],
  otMultiplierHoliday: ['Holiday overtime', formatMultiplier],
  tiers: ['Mileage rate', formatRateTable],
  resetPeriod: ['Distance count restarts', period => `Every ${period}`],
  yearStart: [
    'Year starts',
    monthAndDay => formatDate(`2000-${monthAndDay}`, 'd MMMM'),
  ],
  openingDistance: [
    'Opening distance',
    (distance, {distanceUnit}) => `${formatDecimal(distance)} ${distanceUnit}`,
  ],
  monthlyWorkDays: ['Work days a month'],
  monthlyClaimCap: ['Monthly claim cap', formatMoney, 'No cap'],
  yearlyDays: ['Days a year', formatPlainValue, 'No limit'],
  carryOverLimit: ['Carry-over', formatDays],
  isPaid: ['Paid leave'],
  isProrated: ['Prorated'],
  allowHalfDay: ['Half days'],
  requiresAttachment: ['Photo required'],
  entitled: ['Entitlement', formatDays, 'No limit'],
  year: ['Year', String],
  capPerClaim: ['Cap per claim', formatMoney, 'No cap'],
  lat: ['Latitude'],
  lng: ['Longitude'],
  radiusM: ['Radius', radiusM => `${formatDecimal(radiusM)} m`],
  date: ['Date', formatDateWithYear],
  month: ['Month', formatMonth],
  endMonth: ['Last month', formatMonth],
  amount: ['Amount', formatMoney],
  employeeCount: ['People'],
  netTotal: ['Total', formatMoney],
};

export function getFieldLabel(field) {
  return (
    FIELDS[field]?.[0] ??
    field[0].toUpperCase() +
      field.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase()
  );
}

export function formatFieldValue(field, value, formatOptions) {
  const [, formatValue = formatPlainValue, nullText = 'None'] =
    FIELDS[field] ?? [];
  return value === null ? nullText : formatValue(value, formatOptions);
}
