import {formatDistance} from '@tallyday/domain/mileage/distance';
import {joinDetails} from '../../utils/common/text';
import {
  describeLegStart,
  describeRecording,
  describeSignalFault,
} from '../../utils/mileage/tripText';
import {FeatherIcon} from '../ui/FeatherIcon';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

function listBadges(leg, unit) {
  const signalFault = describeSignalFault(leg);
  return [
    describeRecording(leg, unit),
    signalFault && {label: signalFault},
  ].filter(Boolean);
}

/** The legs of a submitted trip that has stops or was recorded. */
export function TripStops({request: {fromPlace, legs, distanceUnit}}) {
  return (
    legs.length > 0 && (
      <ListSection title="Route">
        <ListRow
          leading={<FeatherIcon name="circle" size={16} color="accent" />}
          title={fromPlace}
          subtitle={legs[0].startTime && `Left ${legs[0].startTime}`}
        />
        {legs.map((leg, index) => (
          <ListRow
            key={index}
            leading={<FeatherIcon name="map-pin" size={16} color="accent" />}
            title={leg.toPlace}
            subtitle={joinDetails(
              describeLegStart(leg),
              leg.endTime && `Arrived ${leg.endTime}`,
            )}
            badges={listBadges(leg, distanceUnit)}
            value={formatDistance(leg.distance, distanceUnit)}
          />
        ))}
      </ListSection>
    )
  );
}
