import {MAX_LEG_COUNT} from '@tallyday/domain/mileage/legs';
import {useState} from 'react';
import {View} from 'react-native';
import {joinDetails} from '../../utils/common/text';
import {formatDecimalInput} from '../../utils/forms/formValues';
import {filterPlaces} from '../../utils/mileage/tripSuggestions';
import {EMPTY_LEG, isDirectTrip} from '../../utils/mileage/tripValues';
import {SwitchRow} from '../forms/SwitchRow';
import {ListSection} from '../ui/ListSection';
import {AddRow} from './AddRow';
import {InlineInput} from './InlineInput';
import {InputRow} from './InputRow';
import {LegRow} from './LegRow';
import {PlaceSuggestions} from './PlaceSuggestions';

/** The start and the legs of a `useTripForm`. Places are suggested under the one that was focused last. */
export function RouteFields({form}) {
  const {values, suggestions, legArray, isEditable} = form;
  const [activeName, setActiveName] = useState(null);
  const [firstLeg] = values.legs;
  const isDirect = isDirectTrip(values);
  const startTime = firstLeg.recording?.startTime;

  function selectPlace(place) {
    form.setValues({[activeName]: place});
    setActiveName(null);
    if (activeName === 'fromPlace' && !firstLeg.toPlace) {
      form.setFocus('legs.0.toPlace');
    }
  }

  function addStop() {
    form.setValues({isRoundTrip: false});
    legArray.append(EMPTY_LEG, {
      focusName: `legs.${values.legs.length}.toPlace`,
    });
  }

  function showOdometer() {
    const lastReading = suggestions.findLastReading(values.vehicleTypeId);
    form.clearErrors('legs.0.distance');
    form.setValues({
      usesOdometer: true,
      odometerStart: values.odometerStart || formatDecimalInput(lastReading),
    });
  }

  const renderSuggestions = (name, text) =>
    name === activeName &&
    isEditable && (
      <PlaceSuggestions
        places={filterPlaces(suggestions.places, text)}
        onSelect={selectPlace}
      />
    );

  return (
    <ListSection
      title="Route"
      action={
        isDirect &&
        isEditable &&
        !values.usesOdometer && {label: 'Use odometer', onPress: showOdometer}
      }>
      <View>
        <InputRow
          form={form}
          name="fromPlace"
          icon="circle"
          action={
            isDirect && {
              icon: 'repeat',
              label: 'Swap places',
              style: {transform: [{rotate: '90deg'}]},
              isDisabled: !isEditable,
              onPress: () =>
                form.setValues({
                  fromPlace: firstLeg.toPlace,
                  'legs.0.toPlace': values.fromPlace,
                }),
            }
          }>
          <InlineInput
            form={form}
            name="fromPlace"
            label="From"
            caption={joinDetails('From', startTime && `left ${startTime}`)}
            placeholder="Where you started"
            autoCapitalize="words"
            onFocus={() => setActiveName('fromPlace')}
          />
        </InputRow>
        {renderSuggestions('fromPlace', values.fromPlace)}
      </View>
      {legArray.fields.map(({id}, index) => (
        <View key={id}>
          <LegRow
            form={form}
            index={index}
            onPlaceFocus={() => setActiveName(`legs.${index}.toPlace`)}
            onDistanceFocus={() => setActiveName(null)}
          />
          {renderSuggestions(
            `legs.${index}.toPlace`,
            values.legs[index].toPlace,
          )}
        </View>
      ))}
      {!form.isReadOnly && values.legs.length < MAX_LEG_COUNT && (
        <AddRow title="Add stop" disabled={!isEditable} onPress={addStop} />
      )}
      {isDirect && (
        <SwitchRow form={form} name="isRoundTrip" label="Round trip" />
      )}
    </ListSection>
  );
}
