import {useProfile} from '../../hooks/profile/useProfile';
import {joinDetails} from '../../utils/common/text';
import {formatDecimalInput} from '../../utils/forms/formValues';
import {describeSignalFault} from '../../utils/mileage/tripText';
import {isDirectTrip, removeLeg} from '../../utils/mileage/tripValues';
import {InlineInput} from './InlineInput';
import {InputRow} from './InputRow';

function describeDistance({distance, recording, known}, isRoundTrip) {
  if (recording) {
    return distance === formatDecimalInput(recording.recordedDistance)
      ? 'Recorded'
      : 'Edited';
  }
  if (isRoundTrip) {
    return 'One way';
  }
  if (known) {
    return known.isApproved ? 'As usual' : 'As last time';
  }
  return 'Distance';
}

function getLabels({legs, isRoundTrip}, index) {
  return legs.length > 1
    ? {place: `Stop ${index + 1}`, distance: `Distance to stop ${index + 1}`}
    : {place: 'To', distance: isRoundTrip ? 'Distance, one way' : 'Distance'};
}

/** The place and the distance of the leg at `index` of a `useTripForm`. */
export function LegRow({form, index, onPlaceFocus, onDistanceFocus}) {
  const {distanceUnit} = useProfile().company;
  const {values} = form;
  const leg = values.legs[index];
  const name = `legs.${index}`;
  const labels = getLabels(values, index);
  const signalFault = leg.recording && describeSignalFault(leg.recording);
  return (
    <InputRow
      form={form}
      name={name}
      icon="map-pin"
      warning={signalFault && `${signalFault}: check this`}
      action={
        values.legs.length > 1 && {
          icon: 'x',
          label: `Delete stop ${index + 1}`,
          isDisabled: !form.isEditable,
          onPress: () => form.setRoute(removeLeg(form.getValues(), index)),
        }
      }>
      <InlineInput
        form={form}
        name={`${name}.toPlace`}
        label={labels.place}
        caption={joinDetails(labels.place, leg.recording?.endTime)}
        placeholder={leg.recording ? 'Name this stop' : 'Where you went'}
        autoCapitalize="words"
        onFocus={onPlaceFocus}
      />
      {!(values.usesOdometer && isDirectTrip(values)) && (
        <InlineInput
          form={form}
          name={`${name}.distance`}
          label={labels.distance}
          caption={describeDistance(leg, values.isRoundTrip)}
          unit={distanceUnit}
          defaultText={leg.distance}
          onFocus={onDistanceFocus}
        />
      )}
    </InputRow>
  );
}
