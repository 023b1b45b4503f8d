// Both functions return the `{payChange, payDifference, isCorrection}` of a
// cancellation. `effectInput` has its `target`, the `company` and the `latestLockedMonth`.
import {getRequestRange} from '@tallyday/domain/cancellation/cancellation';
import {getMonth, isInRange, listDates} from '@tallyday/domain/common/dates';
import {sumDecimals, sumField} from '@tallyday/domain/common/decimal';
import {
  getPayDescriptor,
  sumEarnedAmounts,
} from '@tallyday/domain/pay/payItems';
import {getFirstUnlockedDate} from '@tallyday/domain/terms/fieldTiming';
import {previewEmployeeLines} from '../pay/payCalculation.js';
import {findRequestPayInput} from '../pay/payInputs.repository.js';
import {runAndRollBack} from './cancellation.repository.js';
import {applyCancellation} from './cancellationApproval.service.js';

const PAY_CHANGES_BY_SIGN = {[-1]: 'decrease', 0: 'none', 1: 'increase'};

// The current month is among them, because it can hold trips that are repriced.
function listAffectedMonths({startDate, endDate}, today, latestLockedMonth) {
  const firstUnlockedDate = getFirstUnlockedDate(latestLockedMonth);
  const dates = [...listDates(startDate, endDate), today]
    .filter(date => date >= firstUnlockedDate)
    .concat(latestLockedMonth ? firstUnlockedDate : []);
  return [...new Set(dates.map(getMonth))].sort();
}

/** Applies `cancellation` and rolls back, so the result has the caps, tiers and rounding of a pay run. */
export async function measurePayEffect(
  transaction,
  context,
  cancellation,
  effectInput,
) {
  const {today} = context;
  const {employeeId} = cancellation;
  const {company, latestLockedMonth} = effectInput;
  const months = listAffectedMonths(
    getRequestRange(cancellation),
    today,
    latestLockedMonth,
  );
  const previewLines = () =>
    previewEmployeeLines(transaction, context, {
      company,
      employeeId,
      months,
      latestLockedMonth,
    });
  const oldLines = await previewLines();
  const newLines = await runAndRollBack(transaction, async () => {
    await applyCancellation(transaction, context, cancellation);
    return previewLines();
  });
  const correction = sumDecimals([
    sumField(newLines, 'corrections'),
    -sumField(oldLines, 'corrections'),
  ]);
  const payDifference = sumDecimals([
    correction,
    ...newLines.map(sumEarnedAmounts),
    ...oldLines.map(line => -sumEarnedAmounts(line)),
  ]);
  return {
    payChange: PAY_CHANGES_BY_SIGN[Math.sign(payDifference)],
    payDifference,
    isCorrection: correction !== 0,
  };
}

/** Reads no salary, because even a `payChange` of `none` would reveal a salary of 0. */
export async function inferPayEffect(
  transaction,
  context,
  cancellation,
  effectInput,
) {
  const {target, company, latestLockedMonth} = effectInput;
  const {createItemBuilder, isDeduction} = getPayDescriptor(target.type);
  const {sources, employmentPeriods, payMonth} = await findRequestPayInput(
    transaction,
    context,
    target.id,
  );
  const itemDates = sources
    .filter(createItemBuilder({company, employee: {employmentPeriods}}))
    .map(({date}) => date)
    .filter(date => isInRange(getRequestRange(cancellation), date));
  const direction = isDeduction ? 'increase' : 'decrease';
  return {
    payChange: itemDates.length > 0 ? direction : 'none',
    payDifference: null,
    isCorrection:
      payMonth !== null &&
      itemDates.some(date => date < getFirstUnlockedDate(latestLockedMonth)),
  };
}
