import {addDays} from '../common/dates.js';
import {hasAccessOn, isDeactivated} from './employment.js';

const LAST_DAY_MESSAGE = 'The last day cannot be before the join date.';

const isEmptyRange = ({startDate, endDate}) =>
  endDate !== null && endDate < startDate;

function setLastEndDate(ranges, endDate) {
  return [...ranges.slice(0, -1), {...ranges.at(-1), endDate}];
}

/** Removes the periods that start after `lastDay`, apart from the first, and ends the latest one left. */
function setLastDay(periods, lastDay) {
  const remainingPeriods = periods.filter(
    ({startDate}, index) => index === 0 || startDate <= lastDay,
  );
  return setLastEndDate(remainingPeriods, lastDay);
}

function appendReturn(periods, today) {
  const latestPeriod = periods.at(-1);
  if (isEmptyRange(latestPeriod) && latestPeriod.startDate < today) {
    return [{startDate: today, endDate: null}];
  }
  return isEmptyRange(latestPeriod) ||
    latestPeriod.endDate >= addDays(today, -1)
    ? setLastEndDate(periods, null)
    : [...periods, {startDate: today, endDate: null}];
}

function updatePeriods(previous, changes, today) {
  const {active, joinDate, terminationDate, employmentPeriods} = changes;
  const needsLastDay = active === undefined ? isDeactivated(previous) : !active;
  let periods = employmentPeriods ?? previous.employmentPeriods;
  if (joinDate) {
    periods = [{...periods[0], startDate: joinDate}, ...periods.slice(1)];
  }
  if (terminationDate === null && !needsLastDay) {
    return setLastEndDate(periods, null);
  }
  if (active && !previous.active && !employmentPeriods) {
    periods = appendReturn(periods, today);
  }
  if (terminationDate) {
    return setLastDay(periods, terminationDate);
  }
  return active === false && periods.at(-1).endDate === null
    ? setLastDay(periods, today)
    : periods;
}

function updateAccessGaps(previous, {active}, lastDay, today) {
  const {accessGaps} = previous;
  if (active === false && !isDeactivated(previous)) {
    // A last day of today is still a tracked date.
    const startDate = lastDay > today ? today : addDays(today, 1);
    return [...accessGaps, {startDate, endDate: null}];
  }
  return active && isDeactivated(previous)
    ? setLastEndDate(accessGaps, addDays(today, -1)).filter(
        gap => !isEmptyRange(gap),
      )
    : accessGaps;
}

/** Returns the message for `periods`, sorted by `startDate`, that are not a valid employment. */
export function findPeriodsError(periods) {
  if (periods.some(isEmptyRange)) {
    return 'A period cannot end before it starts.';
  }
  const hasOverlap = periods
    .slice(0, -1)
    .some(
      ({endDate}, index) =>
        endDate === null || endDate >= periods[index + 1].startDate,
    );
  return hasOverlap ? 'Each period must end before the next one starts.' : null;
}

function findEmploymentErrors(previous, employment, changes) {
  const {employmentPeriods} = employment;
  if (isDeactivated(employment) && employmentPeriods.at(-1).endDate === null) {
    return {
      employmentPeriods: 'Reactivate this person, or give them a last day.',
    };
  }
  // The default last day may precede a future join date: they never started.
  const [previousPeriod] = previous.employmentPeriods;
  const [field] =
    Object.entries({
      terminationDate: previousPeriod.endDate,
      joinDate: previousPeriod.startDate,
    }).find(([name, date]) => changes[name] && changes[name] !== date) ?? [];
  return field && isEmptyRange(employmentPeriods[0])
    ? {[field]: LAST_DAY_MESSAGE}
    : null;
}

/**
 * Applies the `active`, `joinDate`, `terminationDate` and `employmentPeriods` of
 * `changes`. Returns `{employment, errors}`, where `errors` may be null.
 */
export function applyEmploymentChanges(previous, changes, today) {
  const employmentPeriods = updatePeriods(previous, changes, today);
  const lastDay = employmentPeriods.at(-1).endDate;
  const accessGaps = updateAccessGaps(previous, changes, lastDay, today);
  const employment = {
    employmentPeriods,
    accessGaps,
    active: hasAccessOn({employmentPeriods, accessGaps}, today),
  };
  return {
    employment,
    errors: findEmploymentErrors(previous, employment, changes),
  };
}
