import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {clamp} from 'date-fns/clamp';
import {maxTime, minTime} from 'date-fns/constants';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform} from 'react-native';
import {useTheme} from 'styled-components/native';
import {ActionButton} from '../components/ui/ActionButton';
import {BottomSheet} from '../components/ui/BottomSheet';

// A time is parsed on a fixed date, because today may have a daylight-saving gap.
const parseValue = (mode, value) =>
  parseISO(mode === 'date' ? value : `2001-01-10T${value}`);

const formatValue = (mode, date) =>
  lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');

/** Converts the values to Dates in the device's time zone, within the bounds. */
function createNativeProps({mode, value, minimum, maximum}) {
  const date = parseValue(mode, value);
  const minimumDate = minimum ? parseValue(mode, minimum) : undefined;
  const maximumDate = maximum ? parseValue(mode, maximum) : undefined;
  return {
    mode,
    // iOS displays the nearest allowed date without reporting a change.
    value: clamp(date, {
      start: minimumDate ?? minTime,
      end: maximumDate ?? maxTime,
    }),
    minimumDate,
    maximumDate,
  };
}

function AndroidPicker({mode, onConfirm, onCancel, ...values}) {
  const confirmDate = useEffectEvent(date =>
    onConfirm(formatValue(mode, date)),
  );
  const cancelDialog = useEffectEvent(onCancel);
  // Opening the dialog again would reset the user's selection.
  const [nativeProps] = useState(() => createNativeProps({mode, ...values}));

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
