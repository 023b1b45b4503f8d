import {View} from 'react-native';
import {formatDecimalInput} from '../../utils/forms/formValues';
import {DecimalInput} from '../forms/DecimalInput';
import {SectionHeading} from '../ui/SectionHeading';
import {Stack} from '../ui/Stack';

/** The distance, or two odometer readings that start from `lastOdometer`. */
export function DistanceFields({form, values, lastOdometer}) {
  if (!values.usesOdometer) {
    const odometerStart =
      values.odometerStart || formatDecimalInput(lastOdometer);
    return (
      <DecimalInput
        form={form}
        name="km"
        label={values.isRoundTrip ? 'Distance, one way' : 'Distance'}
        unit="km"
        action={{
          label: 'Use odometer',
          onPress: () => form.setValues({usesOdometer: true, odometerStart}),
        }}
      />
    );
  }
  return (
    <View>
      <SectionHeading
        title="Odometer, in km"
        action={
          !form.isReadOnly && {
            label: 'Use distance',
            onPress: () => form.setValues({usesOdometer: false}),
          }
        }
      />
      <Stack isRow gap="md" align="flex-start">
        <DecimalInput
          isStretched
          form={form}
          name="odometerStart"
          aria-label="Odometer at the start"
          hint="At the start"
        />
        <DecimalInput
          isStretched
          form={form}
          name="odometerEnd"
          aria-label="Odometer at the end"
          hint="At the end"
        />
      </Stack>
    </View>
  );
}
