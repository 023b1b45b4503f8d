import {useMemo} from 'react';
import {mileageEndpoints} from '../../services/mileage.service';
import {
  EMPTY_SUGGESTIONS,
  mergeSuggestions,
} from '../../utils/mileage/tripSuggestions';
import {useCachedQuery} from '../common/useCachedQuery';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useProfile} from '../profile/useProfile';
import {useQueuedRequests} from '../requests/useQueuedRequests';

/** Returns `mergeSuggestions` of the caller's trips, on the server and on this phone. */
export function useTripSuggestions() {
  const profile = useProfile();
  const {today} = useCompanyClock();
  const query = useCachedQuery(mileageEndpoints.getMileageSuggestions);
  const queuedTrips = useQueuedRequests(
    'mileage',
    query,
    query.data?.latestTrips,
  );
  return useMemo(
    () =>
      mergeSuggestions(query.data ?? EMPTY_SUGGESTIONS, queuedTrips, {
        ...profile,
        today,
      }),
    [query.data, queuedTrips, profile, today],
  );
}
