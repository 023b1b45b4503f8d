import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {
  describeDelegation,
  describeReceivedDelegations,
} from '../../utils/delegation/delegationText';
import {Banner} from '../ui/Banner';

/** Says who else decides the caller's queue, and whose queues the caller decides. */
export function DelegationBanner() {
  const {delegation, receivedDelegations} = useProfile();
  const {today} = useCompanyClock();
  const message = [
    describeReceivedDelegations(receivedDelegations, today),
    delegation && describeDelegation(delegation, today),
  ]
    .filter(Boolean)
    .join('\n');
  return message ? <Banner icon="user-check" message={message} /> : null;
}
