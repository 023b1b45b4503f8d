import {RATE_DIGITS} from '@tallyday/domain/common/money';
import {MileageRatePreview} from '../../components/mileage/MileageRatePreview';
import {DecimalInput} from '../../components/forms/DecimalInput';
import {FormScreen} from '../../components/forms/FormScreen';
import {useProfile} from '../../hooks/profile/useProfile';
import {useSettingsForm} from '../../hooks/settings/useSettingsForm';
import {formatDecimalInput} from '../../utils/forms/formValues';

// The API accepts a null `mileageRate`, which blocks every trip submission.
function requireRate(schema) {
  return schema.refine(({mileageRate}) => mileageRate !== null, {
    path: ['mileageRate'],
    error: 'Enter a rate.',
  });
}

export function MileageSettingsScreen() {
  const {mileageRate, currencyDigits, currencySymbol} = useProfile().settings;
  const form = useSettingsForm({
    defaultValues: {
      mileageRate: formatDecimalInput(mileageRate, currencyDigits),
    },
    decimalDigits: {mileageRate: RATE_DIGITS},
    refineSchema: requireRate,
    successMessage: 'Mileage rate saved',
  });
  return (
    <FormScreen form={form} title="Mileage rate">
      <DecimalInput
        form={form}
        name="mileageRate"
        label="Rate per km"
        unit={`${currencySymbol} / km`}
        hint="Trips already submitted keep their rate."
      />
      <MileageRatePreview form={form} />
    </FormScreen>
  );
}
