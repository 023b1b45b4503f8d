// An independent calculation of pay in exact fractions. It imports nothing from
// the product. Amounts are BigInt cents, and a fraction is `[numerator, denominator]`.
const HALF_MULTIPLIERS = {weekday: 3n, restDay: 4n, holiday: 6n};

export const sumIntegers = values =>
  values.reduce((total, value) => total + value, 0n);

const getMinimum = (left, right) => (left < right ? left : right);

function roundSum(fractions) {
  const [numerator, denominator] = fractions.reduce(
    ([leftTop, leftBottom], [top, bottom]) => [
      leftTop * bottom + top * leftBottom,
      leftBottom * bottom,
    ],
    [0n, 1n],
  );
  return (2n * numerator + denominator) / (2n * denominator);
}

export function listMonthDates(month) {
  return Array.from({length: 31}, (_, index) =>
    new Date(Date.parse(month) + index * 86_400_000).toJSON().slice(0, 10),
  ).filter(date => date.startsWith(month));
}

/** A term is `{effectiveDate: value}`, where an empty date covers all earlier ones. */
function getValue(term, date) {
  return term[
    Object.keys(term)
      .filter(key => key <= date)
      .sort()
      .at(-1)
  ];
}

export function isEmployed({joinDate, lastDay}, date) {
  return date >= joinDate && (!lastDay || date <= lastDay);
}

function isScheduled(company, date) {
  return getValue(company.workDays, date).includes(new Date(date).getUTCDay());
}

function isWorkingDate(company, person, date) {
  return (
    isScheduled(company, date) &&
    !company.holidays.has(date) &&
    isEmployed(person, date)
  );
}

/** Returns the dates for which an approved `request` counts in pay. */
export function listCountedDates(company, person, {type, dates}) {
  if (type === 'leave') {
    return dates.filter(date => isWorkingDate(company, person, date));
  }
  return type === 'overtime' && person.lastDay && dates[0] > person.lastDay
    ? []
    : dates;
}

/** Lists the items of `type` with the month of their line. `takenMonth` is that of the request's first lock. */
function listItems(company, person, type) {
  return person.requests
    .filter(
      request =>
        request.type === type &&
        request.status === 'approved' &&
        request.takenMonth,
    )
    .flatMap(request =>
      listCountedDates(company, person, request).map(date => ({
        ...request,
        date,
        lineMonth: [request.takenMonth, date.slice(0, 7)].sort()[1],
      })),
    );
}

/** Sums, for each month of claim dates, the capped total of `claims`. */
function sumCappedClaims(company, claims) {
  return sumIntegers(
    [...new Set(claims.map(({date}) => date.slice(0, 7)))].map(month => {
      const total = sumIntegers(
        claims
          .filter(({date}) => date.startsWith(month))
          .map(({cents}) => cents),
      );
      return getMinimum(
        total,
        getValue(company.monthlyClaimCap, `${month}-01`) ?? total,
      );
    }),
  );
}

function priceOvertime(company, person, {date}) {
  const scheduledKind = isScheduled(company, date) ? 'weekday' : 'restDay';
  const kind = company.holidays.has(date) ? 'holiday' : scheduledKind;
  // Two hours are 120 minutes, and the multiplier is in halves.
  return [
    getValue(person.baseSalary, date) * 60n * HALF_MULTIPLIERS[kind],
    BigInt(
      getValue(company.monthlyWorkDays, date) *
        (480 - getValue(company.breakMinutes, date)),
    ),
  ];
}

function calculateDeduction(company, person, month, {base, leaveDates}) {
  const workingDates = listMonthDates(month).filter(date =>
    isWorkingDate(company, person, date),
  );
  const formulaAmount = roundSum(
    leaveDates.map(date => [
      getValue(person.baseSalary, date),
      BigInt(getValue(company.monthlyWorkDays, date)),
    ]),
  );
  if (workingDates.length === 0) {
    return getMinimum(base, formulaAmount);
  }
  return workingDates.every(date => leaveDates.includes(date))
    ? base
    : getMinimum(
        formulaAmount,
        base - roundSum([[base, BigInt(workingDates.length)]]),
      );
}

/** Returns what each amount of the line of `person` in the locked `month` adds to its net. */
export function calculateExpectedParts(company, person, month) {
  const workDates = listMonthDates(month).filter(date =>
    isScheduled(company, date),
  );
  const prorateTerm = term =>
    roundSum(
      workDates
        .filter(date => isEmployed(person, date))
        .map(date => [getValue(term, date), BigInt(workDates.length)]),
    );
  const listLineItems = type =>
    listItems(company, person, type).filter(item => item.lineMonth === month);
  const claims = listItems(company, person, 'claim');
  const wasPaidElsewhere = person.monthsPaidElsewhere.includes(month);
  const base = wasPaidElsewhere ? 0n : prorateTerm(person.baseSalary);
  const leaveDates = listLineItems('leave').map(({date}) => date);
  return {
    base,
    allowances: wasPaidElsewhere ? 0n : prorateTerm(person.monthlyAllowances),
    overtimePay: roundSum(
      listLineItems('overtime').map(item =>
        priceOvertime(company, person, item),
      ),
    ),
    claims:
      sumCappedClaims(
        company,
        claims.filter(claim => claim.lineMonth <= month),
      ) -
      sumCappedClaims(
        company,
        claims.filter(claim => claim.lineMonth < month),
      ),
    mileage: sumIntegers(listLineItems('mileage').map(({cents}) => cents)),
    unpaidLeaveDeduction: -calculateDeduction(company, person, month, {
      base,
      leaveDates,
    }),
  };
}
