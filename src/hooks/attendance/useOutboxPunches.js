import {buildOutboxPunch} from '../../utils/attendance/outboxPunches';
import {useOutboxEntries} from '../outbox/useOutboxEntries';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useProfile} from '../profile/useProfile';

/** Returns the caller's outbox punches that the `records` of `query` do not include. */
export function useOutboxPunches(query, records) {
  const {sites} = useProfile();
  const {zone} = useCompanyClock();
  return useOutboxEntries('punch', query, records).map(entry =>
    buildOutboxPunch(entry, {zone, sites}),
  );
}
