import {useState} from 'react';
import {Platform} from 'react-native';
import {LOCATION_TIMEOUT_MS} from '../../hooks/attendance/useDeviceLocation';
import {useAction} from '../../hooks/common/useAction';
import {useServices} from '../../hooks/common/useServices';
import {ActionButton} from '../ui/ActionButton';
import {Banner} from '../ui/Banner';
import {DecimalInput} from '../forms/DecimalInput';
import {FormInput} from '../forms/FormInput';

// Six decimals of a degree are about 0.1 m.
const LOCATION_DIGITS = 6;

const FAILURE_BY_STATUS = {
  denied: {
    title: 'Location is not allowed',
    message:
      'Allow Tallyday to use your location in the phone’s settings, or type the coordinates.',
  },
  disabled: {
    title: 'Location is turned off',
    message:
      'Turn on location on this phone and try again, or type the coordinates.',
  },
  timeout: {
    title: 'Finding you took too long',
    message: 'Try again outdoors or near a window, or type the coordinates.',
  },
};

// The decimal keypad has no minus sign on either platform.
const COORDINATE_INPUT_PROPS = {
  keyboardType: Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
  }),
  autoComplete: 'off',
  autoCorrect: false,
};

export function SiteFields({form}) {
  const {locationProvider} = useServices().platform;
  const [failure, setFailure] = useState(null);
  const [fillCoordinates, isLocating] = useAction(async () => {
    setFailure(null);
    const {status, lat, lng} = await locationProvider.getLocation({
      timeoutMs: LOCATION_TIMEOUT_MS,
    });
    if (status === 'found') {
      form.setValues({
        lat: lat.toFixed(LOCATION_DIGITS),
        lng: lng.toFixed(LOCATION_DIGITS),
      });
    } else {
      setFailure(FAILURE_BY_STATUS[status]);
    }
  });
  return (
    <>
      <ActionButton
        variant="secondary"
        icon="crosshair"
        label={isLocating ? 'Finding your location' : 'Use my location'}
        isBusy={isLocating}
        isDisabled={form.isSubmitting}
        onPress={fillCoordinates}
      />
      {failure && <Banner tone="warning" {...failure} />}
      <FormInput
        form={form}
        name="lat"
        label="Latitude"
        hint="Negative south of the equator."
        {...COORDINATE_INPUT_PROPS}
      />
      <FormInput
        form={form}
        name="lng"
        label="Longitude"
        hint="Negative west of Greenwich."
        {...COORDINATE_INPUT_PROPS}
      />
      <DecimalInput
        form={form}
        name="radiusM"
        label="Radius"
        unit="m"
        inputMode="numeric"
        hint="A punch from further away still counts, and is marked “Outside site”."
      />
    </>
  );
}
