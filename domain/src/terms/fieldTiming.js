import {addMonths, getMonth, getYear} from '../common/dates.js';
import {EARLIEST_DATE} from './history.js';

/** Every field of a person, the settings and a leave type, by when a change without a date applies. */
const FIELDS_BY_TIMING = {
  // From the current month, or the first unlocked one if that is later.
  month: ['baseSalary', 'monthlyAllowances', 'breakMinutes'],
  // Like `month`, and an `effectiveDate` stands for its whole month.
  wholeMonth: ['monthlyWorkDays', 'monthlyClaimCap'],
  today: ['workStart', 'workEnd', 'workDays', 'graceMinutes'],
  // From this instant, and never from another date.
  instant: ['timeZone'],
  // From the current year. An `effectiveDate` stands for its whole year.
  wholeYear: ['yearlyDays', 'carryOverLimit', 'isProrated'],
  // To requests submitted from now on, whatever their date.
  submission: [
    'mileageRate',
    'otMultiplierWeekday',
    'otMultiplierRestDay',
    'otMultiplierHoliday',
    'isPaid',
  ],
  // Not a term: it has one value, or carries its own dates.
  none: [
    'name',
    'email',
    'staffNumber',
    'role',
    'supervisorId',
    'successorId',
    'active',
    'joinDate',
    'terminationDate',
    'employmentPeriods',
    'currency',
    'distanceUnit',
    'allowHalfDay',
    'requiresAttachment',
  ],
};

export function getFieldTiming(field) {
  return Object.keys(FIELDS_BY_TIMING).find(timing =>
    FIELDS_BY_TIMING[timing].includes(field),
  );
}

const getMonthStart = date => `${getMonth(date)}-01`;

/** `latestLockedMonth` is null if no pay run is locked. */
export function getFirstUnlockedDate(latestLockedMonth) {
  return latestLockedMonth
    ? `${addMonths(latestLockedMonth, 1)}-01`
    : EARLIEST_DATE;
}

function getDefaultDate(timing, {today, addedDate, latestLockedMonth}) {
  const firstUnlockedDate = getFirstUnlockedDate(latestLockedMonth);
  // A time zone change can move `today` to before `addedDate`.
  const isFirstDay = today <= addedDate;
  if (timing === 'instant') {
    return isFirstDay && !latestLockedMonth ? EARLIEST_DATE : today;
  }
  if (timing === 'month' || timing === 'wholeMonth') {
    return isFirstDay || firstUnlockedDate > today
      ? firstUnlockedDate
      : getMonthStart(today);
  }
  return isFirstDay && firstUnlockedDate < today ? firstUnlockedDate : today;
}

/**
 * Returns the date from which a change of `field` applies, or null if it applies
 * to requests submitted from now on. `changeContext` has HR's optional
 * `effectiveDate`, `today`, `latestLockedMonth`, and the `addedDate` of the
 * person or the company.
 */
export function resolveEffectiveDate(field, changeContext) {
  const timing = getFieldTiming(field);
  if (timing === 'submission') {
    return changeContext.effectiveDate ?? null;
  }
  const date =
    changeContext.effectiveDate ?? getDefaultDate(timing, changeContext);
  if (timing === 'wholeYear') {
    return `${getYear(date)}-01-01`;
  }
  return timing === 'wholeMonth' ? getMonthStart(date) : date;
}
