// A pay change explains a correction: `{reason, description, startDate, lineFields}`.
// `reason` ends "Correction for June: …". `lineFields` are the amounts that it
// can alter, or undefined for all of them.
import {formatFieldValue} from '../audit/fieldLabels.js';
import {formatDateNear, formatDecimal} from '../common/format.js';
import {
  findFirstDifferentDate,
  getEmploymentDates,
} from '../people/employment.js';

const SALARY_ITEM_FIELDS = ['overtimePay', 'unpaidLeaveDeduction'];

const WORK_HOURS_TERM = {reason: 'work hours', lineFields: ['overtimePay']};
const MULTIPLIER_TERM = {reason: 'overtime rate', lineFields: ['overtimePay']};

const PAY_TERMS = {
  baseSalary: {
    reason: 'salary',
    lineFields: ['base', ...SALARY_ITEM_FIELDS],
    isMoney: true,
  },
  monthlyAllowances: {
    reason: 'allowances',
    lineFields: ['allowances'],
    isMoney: true,
  },
  workStart: WORK_HOURS_TERM,
  workEnd: WORK_HOURS_TERM,
  workDays: {reason: 'work week'},
  breakMinutes: {reason: 'break', lineFields: ['overtimePay']},
  monthlyWorkDays: {
    reason: 'work days a month',
    lineFields: SALARY_ITEM_FIELDS,
  },
  monthlyClaimCap: {reason: 'claim cap', lineFields: ['claims'], isMoney: true},
  otMultiplierWeekday: MULTIPLIER_TERM,
  otMultiplierRestDay: MULTIPLIER_TERM,
  otMultiplierHoliday: MULTIPLIER_TERM,
  isPaid: {reason: 'leave type', lineFields: ['unpaidLeaveDeduction']},
};

const EMPLOYMENT_REASONS = {joinDate: 'join date', terminationDate: 'last day'};

function formatDay(date, today) {
  return date ? formatDateNear(date, today, 'd MMM') : 'None';
}

function formatTermValue(field, value, currencyDigits) {
  if (field === 'isPaid') {
    return value ? 'paid' : 'unpaid';
  }
  return PAY_TERMS[field].isMoney && value !== null
    ? formatDecimal(value, currencyDigits)
    : formatFieldValue(field, value);
}

/** Returns a pay change for each of `fieldChanges` that dates a term of pay. */
export function listTermPayChanges(fieldChanges, {currencyDigits, today}) {
  return fieldChanges
    .filter(({field, effectiveDate}) => PAY_TERMS[field] && effectiveDate)
    .map(({field, oldValue, newValue, effectiveDate}) => {
      const {reason, lineFields} = PAY_TERMS[field];
      const [oldText, newText] = [oldValue, newValue].map(value =>
        formatTermValue(field, value, currencyDigits),
      );
      return {
        reason,
        description: `${oldText} → ${newText} from ${formatDay(effectiveDate, today)}`,
        startDate: effectiveDate,
        lineFields,
      };
    });
}

/** Takes a person change of people/personChanges.js. */
export function listEmploymentPayChanges(change, {today}) {
  const {previous, person, fieldChanges} = change;
  if (!previous) {
    const {joinDate} = getEmploymentDates(person);
    const description = `Joined on ${formatDay(joinDate, today)}`;
    return [{reason: 'join date', description, startDate: joinDate}];
  }
  const periodsChange = fieldChanges.find(
    ({field}) => field === 'employmentPeriods',
  );
  if (periodsChange) {
    const {field, oldValue, newValue} = periodsChange;
    const startDate = findFirstDifferentDate(oldValue, newValue);
    const description = formatFieldValue(field, newValue);
    return startDate
      ? [{reason: 'employment dates', description, startDate}]
      : [];
  }
  return fieldChanges
    .filter(({field}) => EMPLOYMENT_REASONS[field])
    .map(({field, oldValue, newValue}) => ({
      reason: EMPLOYMENT_REASONS[field],
      description: `${formatDay(oldValue, today)} → ${formatDay(newValue, today)}`,
      startDate: [oldValue, newValue].filter(Boolean).sort()[0],
    }));
}

/** `previous` is null for an added holiday, and `entry` for a removed one. */
export function listHolidayPayChanges({previous, entry}, {today}) {
  if (previous?.date === entry?.date) {
    return [];
  }
  return [
    [previous, 'is no longer'],
    [entry, 'is now'],
  ]
    .filter(([holiday]) => holiday)
    .map(([{date, name}, verb]) => ({
      reason: 'holiday',
      description: `${formatDay(date, today)} ${verb} a holiday (${name})`,
      startDate: date,
      lineFields: SALARY_ITEM_FIELDS,
    }));
}
