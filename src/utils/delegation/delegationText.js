import {formatDateNear, formatDateRange} from '@tallyday/domain/common/format';
import {isDelegationCurrent} from '@tallyday/domain/delegation/delegation';

/** "Omar Idris approves for you, 22–26 Jun". */
export function describeDelegation({delegateName, startDate, endDate}, today) {
  return `${delegateName} approves for you, ${formatDateRange(startDate, endDate, today)}`;
}

/** "You approve for Aisha Rahman until Fri, 26 Jun", or null if none is current. */
export function describeReceivedDelegations(delegations, today) {
  const parts = delegations
    .filter(delegation => isDelegationCurrent(delegation, today))
    .map(
      ({employeeName, endDate}) =>
        `for ${employeeName} until ${formatDateNear(endDate, today)}`,
    );
  return parts.length > 0 ? `You approve ${parts.join(', and ')}` : null;
}
