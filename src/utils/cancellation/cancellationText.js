import {listRemainingDates} from '@tallyday/domain/cancellation/cancellation';
import {formatCount, formatMoney} from '@tallyday/domain/common/format';
import {getRequestType} from '@tallyday/domain/requests/requestTypes';

/** Also for a `type` that only a newer server knows. */
export function getTargetNoun(type) {
  return getRequestType(type)?.cancellation?.noun ?? 'request';
}

export function canShorten(target) {
  return (
    Boolean(getRequestType(target.type)?.cancellation?.hasParts) &&
    listRemainingDates(target).length > 1
  );
}

export function getCancelLabel(target) {
  return canShorten(target)
    ? 'Cancel or shorten'
    : `Cancel ${getTargetNoun(target.type)}`;
}

export function describeDayEffect({days, remainingDays}) {
  return {
    title: `${formatCount(days, 'day')} given back`,
    subtitle:
      remainingDays > 0
        ? `${formatCount(remainingDays, 'day stays', 'days stay')} approved`
        : 'None of it remains',
  };
}

/** `payDifference` is null where it would show a salary to someone who may not see it. */
export function describePayEffect(
  {payChange, payDifference, isCorrection},
  company,
) {
  if (payChange === 'none') {
    return {title: 'Pay stays the same'};
  }
  const direction = payChange === 'increase' ? 'up' : 'down';
  return {
    title:
      payDifference === null
        ? `Pay goes ${direction}`
        : `Pay goes ${direction} by ${formatMoney(Math.abs(payDifference), company)}`,
    subtitle: isCorrection
      ? 'That month is locked, so the next payslip has a correction'
      : 'It is not on a payslip yet',
  };
}
