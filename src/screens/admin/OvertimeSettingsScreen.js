import {RATE_DIGITS} from '@tallyday/domain/common/money';
import {Banner} from '../../components/ui/Banner';
import {DecimalInput} from '../../components/forms/DecimalInput';
import {FormScreen} from '../../components/forms/FormScreen';
import {useProfile} from '../../hooks/profile/useProfile';
import {useSettingsForm} from '../../hooks/settings/useSettingsForm';
import {formatDecimalInput} from '../../utils/forms/formValues';

const FIELDS = [
  {name: 'otMultiplierWeekday', label: 'On a work day'},
  {name: 'otMultiplierRestDay', label: 'On a rest day'},
  {name: 'otMultiplierHoliday', label: 'On a holiday'},
];

function mapFields(getValue) {
  return Object.fromEntries(FIELDS.map(({name}) => [name, getValue(name)]));
}

export function OvertimeSettingsScreen() {
  const {settings} = useProfile();
  const form = useSettingsForm({
    defaultValues: mapFields(name => formatDecimalInput(settings[name])),
    decimalDigits: mapFields(() => RATE_DIGITS),
    successMessage: 'Overtime rates saved',
  });
  return (
    <FormScreen form={form} title="Overtime rates">
      <Banner
        tone="accent"
        message="Overtime already submitted keeps its multiplier."
      />
      {FIELDS.map(field => (
        <DecimalInput
          key={field.name}
          form={form}
          unit="× hourly pay"
          {...field}
        />
      ))}
    </FormScreen>
  );
}
