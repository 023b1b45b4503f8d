import {getPayDescriptor} from '@tallyday/domain/pay/payItems';
import {canViewPay} from '../access/policy.js';
import {loadVisibleRequest} from '../requests/requestAccess.js';
import {findCompany} from '../settings/company.repository.js';
import {findLatestLockedMonth} from '../terms/terms.repository.js';
import {findTarget} from './cancellation.repository.js';
import {assertCanceller, prepareCancellation} from './cancellation.service.js';
import {inferPayEffect, measurePayEffect} from './cancellationPay.js';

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

/** Needs the lock of the request's owner. */
export async function getCancellationEffect(
  transaction,
  context,
  requestId,
  range,
) {
  const {actor} = context;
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
  const isAmountVisible =
    canViewPay(actor, employeeId) ||
    getPayDescriptor(target.type).isReimbursement;
  const getPayEffect = isAmountVisible ? measurePayEffect : inferPayEffect;
  const effectInput = {target, company, latestLockedMonth};
  return {
    days,
    remainingDays: days === null ? null : target.days - days,
    ...(await getPayEffect(transaction, context, cancellation, effectInput)),
  };
}
