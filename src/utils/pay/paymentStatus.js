import {getDisplayStatus} from '@tallyday/domain/requests/lifecycle';
import {describeRequestStatus} from '../../config/requestLabels';
import {getRequestDescriptor} from '../requests/requestDescriptors';

/** Returns the `{label, tone}` of `request`. A type's optional `describePartialPayment` replaces "Paid". */
export function describeStatusWithPayment(request, company) {
  const status = getDisplayStatus(request);
  const {describePartialPayment} = getRequestDescriptor(request.type);
  const label = status === 'paid' && describePartialPayment?.(request, company);
  return label ? {label, tone: 'warning'} : describeRequestStatus(status);
}
