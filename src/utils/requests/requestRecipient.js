import {getFirstName} from '@tallyday/domain/common/format';

/** Says who decides a submitted request, such as "Trip sent to Aisha". */
export function describeRecipient(
  noun,
  {employeeId, approverId, approverName},
) {
  const recipient =
    approverId === employeeId ? 'your approvals' : getFirstName(approverName);
  return `${noun} sent to ${recipient}`;
}
