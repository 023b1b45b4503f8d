import {RATE_DIGITS} from '@tallyday/domain/common/money';
import {hasTieredTable} from '@tallyday/domain/mileage/rates';
import {useWatch} from 'react-hook-form';
import {DecimalInput} from '../../components/forms/DecimalInput';
import {FormScreen} from '../../components/forms/FormScreen';
import {MileageRatePreview} from '../../components/mileage/MileageRatePreview';
import {ListRow} from '../../components/ui/ListRow';
import {ListSection} from '../../components/ui/ListSection';
import {useProfile} from '../../hooks/profile/useProfile';
import {useSettingsForm} from '../../hooks/settings/useSettingsForm';
import {formatDecimalInput} from '../../utils/forms/formValues';
import {parseTiers} from '../../utils/mileage/rateValues';
import {VehicleTypesScreen} from './VehicleTypesScreen';

// The API accepts a null `mileageRate`, which blocks every trip submission.
function requireRate(schema) {
  return schema.refine(({mileageRate}) => mileageRate !== null, {
    path: ['mileageRate'],
    error: 'Enter a rate.',
  });
}

function FlatRateScreen({navigation}) {
  const {mileageRate, currencyDigits, currencySymbol, distanceUnit} =
    useProfile().settings;
  const form = useSettingsForm({
    defaultValues: {
      mileageRate: formatDecimalInput(mileageRate, currencyDigits),
    },
    decimalDigits: {mileageRate: RATE_DIGITS},
    refineSchema: requireRate,
    successMessage: 'Mileage rate saved',
  });
  const rate = useWatch({control: form.control, name: 'mileageRate'});
  return (
    <FormScreen form={form} title="Mileage rate">
      <DecimalInput
        form={form}
        name="mileageRate"
        label={`Rate per ${distanceUnit}`}
        unit={`${currencySymbol} / ${distanceUnit}`}
        hint="Trips already submitted keep their rate."
      />
      <MileageRatePreview tiers={parseTiers([{rate}])} />
      <ListSection>
        <ListRow
          icon="truck"
          title="Vehicles, tiers and miles"
          onPress={() => navigation.replace('VehicleTypes')}
        />
      </ListSection>
    </FormScreen>
  );
}

/** One field for a company with one flat rate; otherwise its vehicle types. */
export function MileageSettingsScreen({navigation}) {
  const [firstType, ...otherTypes] = useProfile().vehicleTypes;
  const hasOneFlatRate =
    otherTypes.length === 0 &&
    firstType.terms.tiers.length === 1 &&
    !hasTieredTable(firstType);
  const Screen = hasOneFlatRate ? FlatRateScreen : VehicleTypesScreen;
  return <Screen navigation={navigation} />;
}
