import {canEndLeg} from '@tallyday/domain/drive/drive';
import {useState} from 'react';
import {useServices} from '../../hooks/common/useServices';
import {convertLeg, isRecording} from '../../utils/drive/driveTrips';
import {FeatherIcon} from '../ui/FeatherIcon';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {StopNameSheet} from './StopNameSheet';

const RECORDING_FOOTNOTE =
  'You can lock your phone. Your route stays on it: only the stops and distances that you submit are shared.';

const STOP_NAME_HINT =
  'Once submitted, it is filled in whenever you stop here.';

function describeStay(arrivingLeg, departingLeg) {
  if (!arrivingLeg) {
    return departingLeg ? `Left ${departingLeg.startTime}` : 'Starting here';
  }
  return departingLeg
    ? `${arrivingLeg.endTime}–${departingLeg.startTime}`
    : `Arrived ${arrivingLeg.endTime}`;
}

/** The places of `route`, each of which opens a sheet for its name. */
export function DriveStops({drive, route: {origin, legs, openLeg}, context}) {
  const {driveRecorder} = useServices();
  const [editedPoint, setEditedPoint] = useState(null);
  const points = origin ? [origin, ...legs.map(leg => leg.endPoint)] : [];
  const tripLegs = legs
    .concat(openLeg ?? [])
    .map(leg => convertLeg(leg, context));

  const getLegProps = (icon, leg) => ({
    leading: <FeatherIcon name={icon} size={16} color="accent" />,
    value: leg && context.formatDistance(leg.distance),
  });

  return (
    <>
      <ListSection
        title={isRecording(drive) ? 'Stops so far' : 'Stops'}
        action={
          isRecording(drive) && {
            label: 'Add a stop here',
            isDisabled: !canEndLeg(drive),
            onPress: driveRecorder.addStop,
          }
        }
        footnote={isRecording(drive) && RECORDING_FOOTNOTE}>
        {!origin && (
          <ListRow
            {...getLegProps('circle')}
            title="No position yet"
            subtitle="It is found fastest in the open air"
          />
        )}
        {points.map((point, index) => {
          const name = context.findName(point);
          const arrivingLeg = tripLegs[index - 1];
          return (
            <ListRow
              key={index}
              {...getLegProps(arrivingLeg ? 'map-pin' : 'circle', arrivingLeg)}
              title={name ?? `Name this ${arrivingLeg ? 'stop' : 'place'}`}
              titleColor={name ? 'text' : 'accent'}
              subtitle={describeStay(arrivingLeg, tripLegs[index])}
              hasChevron={false}
              onPress={() => setEditedPoint(point)}
            />
          );
        })}
        {openLeg && (
          <ListRow
            {...getLegProps('navigation', tripLegs.at(-1))}
            title="Driving"
            subtitle={`Since ${tripLegs.at(-1).startTime}`}
          />
        )}
      </ListSection>
      {editedPoint && (
        <StopNameSheet
          name={context.findName(editedPoint)}
          hint={editedPoint !== origin && STOP_NAME_HINT}
          onSave={name => driveRecorder.nameStop(editedPoint, name)}
          onClose={() => setEditedPoint(null)}
        />
      )}
    </>
  );
}
