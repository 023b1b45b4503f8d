import {useState} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {filterPlaces} from '../../utils/mileage/tripValues';
import {SwitchRow} from '../forms/SwitchRow';
import {IconAction} from '../ui/IconAction';
import {ListSection} from '../ui/ListSection';
import {Hairline} from '../ui/Hairline';
import {PlaceInput} from './PlaceInput';
import {PlaceSuggestions} from './PlaceSuggestions';

const SwapButton = styled(IconAction)`
  position: absolute;
  top: 50%;
  right: ${({theme}) => theme.spacing.md}px;
  margin-top: -${({theme}) => theme.sizes.touchTarget / 2}px;
  border: 1px solid ${({theme}) => theme.colors.controlBorder};
  background-color: ${({theme}) => theme.colors.surface};
`;

/** From, to and round trip. `places` are suggested for the field that was focused last. */
export function RouteFields({form, values, places}) {
  const [activeName, setActiveName] = useState(null);
  const isEditable = !form.isSubmitting && !form.isReadOnly;

  function selectPlace(place) {
    form.setValues({[activeName]: place});
    setActiveName(null);
    if (activeName === 'fromPlace' && !values.toPlace) {
      form.setFocus('toPlace');
    }
  }

  return (
    <ListSection>
      <View>
        <View>
          <PlaceInput
            form={form}
            name="fromPlace"
            label="From"
            icon="circle"
            placeholder="Where you started"
            onFocus={setActiveName}
          />
          <Hairline />
          <PlaceInput
            form={form}
            name="toPlace"
            label="To"
            icon="map-pin"
            placeholder="Where you went"
            onFocus={setActiveName}
          />
          {isEditable && (
            <SwapButton
              icon="repeat"
              size={16}
              color="secondary"
              label="Swap places"
              style={{transform: [{rotate: '90deg'}]}}
              onPress={() =>
                form.setValues({
                  fromPlace: values.toPlace,
                  toPlace: values.fromPlace,
                })
              }
            />
          )}
        </View>
        {activeName && isEditable && (
          <PlaceSuggestions
            places={filterPlaces(places, values[activeName])}
            onSelect={selectPlace}
          />
        )}
      </View>
      <SwitchRow form={form} name="isRoundTrip" label="Round trip" />
    </ListSection>
  );
}
