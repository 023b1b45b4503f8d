import {accountEndpoints} from '../../services/account.service';
import {buildOutboxPunches} from '../../utils/attendance/outboxPunches';
import {useCachedQuery} from '../common/useCachedQuery';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useOutboxEntries} from '../outbox/useOutboxEntries';
import {useProfile} from '../profile/useProfile';

/** Returns the caller's outbox punches that the `records` of `query` do not include. */
export function useOutboxPunches(query, records) {
  const {sites} = useProfile();
  const {zone} = useCompanyClock();
  const {data: home} = useCachedQuery(accountEndpoints.getHome, undefined, {
    skip: true,
  });
  const entries = useOutboxEntries('punch', query, records);
  return buildOutboxPunches(entries, {home, zone, sites});
}
