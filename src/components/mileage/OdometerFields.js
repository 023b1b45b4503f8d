import {View} from 'react-native';
import {useProfile} from '../../hooks/profile/useProfile';
import {DecimalInput} from '../forms/DecimalInput';
import {SectionHeading} from '../ui/SectionHeading';
import {Stack} from '../ui/Stack';

export function OdometerFields({form}) {
  const {distanceUnit} = useProfile().company;
  return (
    <View>
      <SectionHeading
        title={`Odometer, in ${distanceUnit}`}
        action={
          form.isEditable && {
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
