import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {clamp} from 'date-fns/clamp';
import {maxTime, minTime} from 'date-fns/constants';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform} from 'react-native';
import {useTheme} from 'styled-components/native';
import {ActionButton} from '../components/ui/ActionButton';
import {BottomSheet} from '../components/ui/BottomSheet';

// Everything is UTC. Hermes and the native pickers disagree on the local offset
// of a past date in a zone that has changed since, such as Europe/Istanbul.
const parseValue = (mode, value) =>
  new Date(mode === 'date' ? `${value}T00:00:00Z` : `2001-01-10T${value}:00Z`);

const formatValue = (mode, date) =>
  mode === 'date'
    ? date.toISOString().slice(0, 10)
    : date.toISOString().slice(11, 16);

const clampDate = (date, {minimumDate = minTime, maximumDate = maxTime}) =>
  clamp(date, {start: minimumDate, end: maximumDate});

function createNativeProps({mode, value, minimum, maximum}) {
  const bounds = {
    minimumDate: minimum ? parseValue(mode, minimum) : undefined,
    maximumDate: maximum ? parseValue(mode, maximum) : undefined,
  };
  return {
    ...bounds,
    mode,
    timeZoneName: 'UTC',
    // iOS displays the nearest allowed date without reporting a change.
    value: clampDate(parseValue(mode, value), bounds),
  };
}

function AndroidPicker({mode, onConfirm, onCancel, ...values}) {
  // Opening the dialog again would reset the user's selection.
  const [nativeProps] = useState(() => createNativeProps({mode, ...values}));
  // Android's calendar reads the bounds in the device's zone, so it can offer a day more.
  const confirmDate = useEffectEvent(date =>
    onConfirm(formatValue(mode, clampDate(date, nativeProps))),
  );
  const cancelDialog = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...nativeProps,
      is24Hour: true,
      onValueChange: (event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(nativeProps.mode);
    };
  }, [nativeProps]);

  return null;
}

function IosPicker({mode, title, onConfirm, onCancel, ...values}) {
  const {tones} = useTheme();
  const nativeProps = createNativeProps({mode, ...values});
  const [selectedDate, setSelectedDate] = useState(nativeProps.value);
  return (
    <BottomSheet
      title={title}
      isScrollable={false}
      onClose={onCancel}
      footer={
        <ActionButton
          label="Done"
          onPress={() => onConfirm(formatValue(mode, selectedDate))}
        />
      }>
      <DateTimePicker
        {...nativeProps}
        value={selectedDate}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={tones.accent.dot}
        style={{alignSelf: 'center'}}
        onValueChange={(event, date) => setSelectedDate(date)}
      />
    </BottomSheet>
  );
}

export const dateTimePicker = {
  Picker: Platform.select({android: AndroidPicker, ios: IosPicker}),
};
