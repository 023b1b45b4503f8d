// Measures a cancellation by applying it and rolling back, so the preview has the
// caps, tiers and rounding of a pay run without a second copy of those rules.
import {getRequestRange} from '@tallyday/domain/cancellation/cancellation';
import {getMonth, listDates} from '@tallyday/domain/common/dates';
import {sumDecimals, sumField} from '@tallyday/domain/common/decimal';
import {
  getPayDescriptor,
  sumEarnedAmounts,
} from '@tallyday/domain/pay/payItems';
import {getFirstUnlockedDate} from '@tallyday/domain/terms/fieldTiming';
import {canViewPay} from '../access/policy.js';
import {previewEmployeeLines} from '../pay/payCalculation.js';
import {loadVisibleRequest} from '../requests/requestAccess.js';
import {findCompany} from '../settings/company.repository.js';
import {findLatestLockedMonth} from '../terms/terms.repository.js';
import {findTarget, runAndRollBack} from './cancellation.repository.js';
import {assertCanceller, prepareCancellation} from './cancellation.service.js';
import {applyCancellation} from './cancellationApproval.service.js';

const PAY_CHANGES_BY_SIGN = {[-1]: 'decrease', 0: 'none', 1: 'increase'};

/** Returns `request` if it is a pending cancellation, else a new one of it that is not stored. */
async function resolveCancellation(transaction, context, request, range) {
  if (request.targetRequestId && request.status === 'pending') {
    return request;
  }
  assertCanceller(context.actor, request);
  const {companyId, employeeId} = request;
  return {
    companyId,
    employeeId,
    ...(await prepareCancellation(transaction, context, request, range)),
  };
}

// The current month is among them, because it can hold trips that are repriced.
function listAffectedMonths({startDate, endDate}, today, latestLockedMonth) {
  const firstUnlockedDate = getFirstUnlockedDate(latestLockedMonth);
  const dates = [...listDates(startDate, endDate), today]
    .filter(date => date >= firstUnlockedDate)
    .concat(latestLockedMonth ? firstUnlockedDate : []);
  return [...new Set(dates.map(getMonth))].sort();
}

/** Needs the lock of the request's owner. */
export async function getCancellationEffect(
  transaction,
  context,
  requestId,
  range,
) {
  const {actor, today} = context;
  const request = await loadVisibleRequest(transaction, context, requestId);
  const cancellation = await resolveCancellation(
    transaction,
    context,
    request,
    range,
  );
  const {employeeId, days} = cancellation;
  const [target, company, latestLockedMonth] = await Promise.all([
    findTarget(transaction, context, cancellation),
    findCompany(transaction, actor.companyId),
    findLatestLockedMonth(transaction, actor.companyId),
  ]);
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
  const isAmountVisible =
    canViewPay(actor, employeeId) ||
    getPayDescriptor(target.type).isReimbursement;
  return {
    days,
    remainingDays: days === null ? null : target.days - days,
    payChange: PAY_CHANGES_BY_SIGN[Math.sign(payDifference)],
    payDifference: isAmountVisible ? payDifference : null,
    isCorrection: correction !== 0,
  };
}
