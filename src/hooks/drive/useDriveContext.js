import {formatDecimal} from '@tallyday/domain/common/format';
import {convertMetres} from '@tallyday/domain/mileage/distance';
import {findStopName} from '@tallyday/domain/drive/stops';
import {useTripSuggestions} from '../mileage/useTripSuggestions';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useProfile} from '../profile/useProfile';

/** Returns what presents `drive` in the company's unit, time zone and place names. */
export function useDriveContext(drive) {
  const {company, sites} = useProfile();
  const {zone} = useCompanyClock();
  const {stops, lastPurpose} = useTripSuggestions();
  return {
    zone,
    lastPurpose,
    convertDistance: distanceM =>
      convertMetres(distanceM, company.distanceUnit),
    // A fixed decimal keeps a growing figure from changing its width.
    formatDistance: distance =>
      `${formatDecimal(distance, 1)} ${company.distanceUnit}`,
    findName: point =>
      findStopName(point, [drive.namedStops, [...sites, ...stops]]),
  };
}
