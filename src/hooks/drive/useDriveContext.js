import {formatDecimal} from '@tallyday/domain/common/format';
import {findStopName} from '@tallyday/domain/mileage/stops';
import {mileageEndpoints} from '../../services/mileage.service';
import {useCachedQuery} from '../common/useCachedQuery';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useProfile} from '../profile/useProfile';

/** Returns what presents `drive` in the company's unit, time zone and place names. */
export function useDriveContext(drive) {
  const {sites} = useProfile();
  const {zone} = useCompanyClock();
  const {stops = [], lastPurpose} =
    useCachedQuery(mileageEndpoints.getMileageSuggestions).data ?? {};
  return {
    zone,
    lastPurpose,
    convertDistance: distanceM => Math.round(distanceM / 100) / 10,
    // A fixed decimal keeps a growing figure from changing its width.
    formatDistance: distance => `${formatDecimal(distance, 1)} km`,
    findName: point =>
      findStopName(point, [drive.namedStops, [...sites, ...stops]]),
  };
}
