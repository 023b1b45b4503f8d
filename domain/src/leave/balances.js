// A balance is one person's days of one leave type in one year. `available` is
// `entitled + carriedOver - taken - pending`, or null without a limit, and
// `spentNextYear` is the part of it that later leave has already taken as carry-over.
import Big from 'big.js';
import {mergeObjects} from '../common/collections.js';
import {countDaysBetween, getYear} from '../common/dates.js';
import {sumDecimals, sumField} from '../common/decimal.js';
import {roundQuotient} from '../common/money.js';
import {getTerms} from '../terms/terms.js';

function countDatesInYear(periods, year) {
  const [firstDate, lastDate] = [`${year}-01-01`, `${year}-12-31`];
  return sumDecimals(
    periods.map(({startDate, endDate}) =>
      Math.max(
        0,
        countDaysBetween(
          startDate > firstDate ? startDate : firstDate,
          endDate !== null && endDate < lastDate ? endDate : lastDate,
        ) + 1,
      ),
    ),
  );
}

/** Rounds to the nearest half day, but never above `yearlyDays`, which a whole year keeps. */
function prorateDays(yearlyDays, employedDateCount, year) {
  const dateCount = countDaysBetween(`${year}-01-01`, `${year + 1}-01-01`);
  if (yearlyDays === null || employedDateCount === dateCount) {
    return yearlyDays;
  }
  const halfDays = Big(yearlyDays).times(2 * employedDateCount);
  return Math.min(roundQuotient(halfDays, dateCount, 0) / 2, yearlyDays);
}

function addAvailable(balance) {
  const {entitled, carriedOver, taken, pending} = balance;
  const available =
    entitled === null
      ? null
      : sumDecimals([entitled, carriedOver, -taken, -pending]);
  return mergeObjects(balance, {available});
}

const getUnusedDays = ({available}) => Math.max(available ?? 0, 0);

/** Returns the days that a new request can take; null means no limit. */
export function getBookableDays({available, spentNextYear}) {
  return available === null ? null : sumDecimals([available, -spentNextYear]);
}

// A year's own days are spent first, so carried days stay bookable in the year before.
function getSpentCarriedDays(balance) {
  const {carriedOver} = balance;
  const bookableDays = Math.max(getBookableDays(balance) ?? carriedOver, 0);
  return Math.max(sumDecimals([carriedOver, -bookableDays]), 0);
}

/** Updates `spentNextYear` of each of `balances`, in year order, whose next year is among them. */
function addSpentNextYear(balances) {
  return balances.reduceRight((laterBalances, balance) => {
    const [next] = laterBalances;
    const spentNextYear =
      next?.year === balance.year + 1
        ? getSpentCarriedDays(next)
        : balance.spentNextYear;
    return [{...balance, spentNextYear}, ...laterBalances];
  }, []);
}

/**
 * `ledger` is all that is stored about one person and leave type: the type's
 * `leaveTypeId`, `name` and `terms`, the person's `employmentPeriods`,
 * their `usage`, `[{year, taken, pending}]`, and their personal `entitlements`,
 * `[{year, entitled, maxCarriedOver}]`. `addedDate` is the first date on which both existed.
 */
export function calculateBalance(ledger, balanceYear) {
  const {leaveTypeId, name, usage, entitlements} = ledger;
  const addedYear = getYear(ledger.addedDate);
  const lastYear = Math.max(balanceYear, ...usage.map(({year}) => year));
  const balances = [];
  let carriedDays = 0;
  for (let year = Math.min(balanceYear, addedYear); year <= lastYear; year++) {
    const terms = getTerms(ledger.terms, `${year}-01-01`);
    const employedDateCount = countDatesInYear(ledger.employmentPeriods, year);
    const defaultEntitled = terms.isProrated
      ? prorateDays(terms.yearlyDays, employedDateCount, year)
      : terms.yearlyDays;
    const entitlement = entitlements.find(item => item.year === year);
    const balance = addAvailable({
      leaveTypeId,
      name,
      year,
      defaultEntitled,
      entitled: entitlement?.entitled ?? defaultEntitled,
      carriedOver: Math.min(
        carriedDays,
        entitlement?.maxCarriedOver ?? Infinity,
      ),
      taken: 0,
      pending: 0,
      spentNextYear: 0,
      ...usage.find(item => item.year === year),
    });
    balances.push(balance);
    carriedDays =
      year >= addedYear && employedDateCount > 0
        ? Math.min(getUnusedDays(balance), terms.carryOverLimit)
        : 0;
  }
  return addSpentNextYear(balances).find(({year}) => year === balanceYear);
}

/**
 * Returns `balances`, of any types and years, after a new pending request of
 * `leaveTypeId` that takes `charges`, `[{year, days}]`.
 */
export function chargeBalances(balances, leaveTypeId, charges) {
  const chargedBalances = [];
  const typeBalances = balances
    .filter(balance => balance.leaveTypeId === leaveTypeId)
    .sort((left, right) => left.year - right.year);
  for (const balance of typeBalances) {
    const {year, carriedOver, pending} = balance;
    const previous = chargedBalances.find(item => item.year === year - 1);
    const yearCharges = charges.filter(charge => charge.year === year);
    chargedBalances.push(
      addAvailable({
        ...balance,
        pending: sumDecimals([pending, sumField(yearCharges, 'days')]),
        carriedOver: previous
          ? Math.min(carriedOver, getUnusedDays(previous))
          : carriedOver,
      }),
    );
  }
  return [
    ...balances.filter(balance => balance.leaveTypeId !== leaveTypeId),
    ...addSpentNextYear(chargedBalances),
  ];
}

/**
 * Adds the `bookableDays` of its year, after the earlier ones are charged, to
 * each of `charges`. Omits a year that has no limit, or is not in `balances`.
 */
export function addBookableDays(charges, balances, leaveTypeId) {
  return charges.flatMap((charge, index) => {
    const balance = chargeBalances(
      balances,
      leaveTypeId,
      charges.slice(0, index),
    ).find(
      item => item.leaveTypeId === leaveTypeId && item.year === charge.year,
    );
    const bookableDays = balance ? getBookableDays(balance) : null;
    return bookableDays === null ? [] : {...charge, bookableDays};
  });
}

/**
 * Returns the personal `{entitled, maxCarriedOver}` with which `balance` has
 * `available` days. `maxCarriedOver` is null unless carry-over alone gives more.
 */
export function deriveEntitlement({carriedOver, taken, pending}, available) {
  const totalDays = sumDecimals([available, taken, pending]);
  return totalDays >= carriedOver
    ? {entitled: sumDecimals([totalDays, -carriedOver]), maxCarriedOver: null}
    : {entitled: 0, maxCarriedOver: totalDays};
}
