import {DecimalInput} from '../../components/forms/DecimalInput';
import {FormScreen} from '../../components/forms/FormScreen';
import {EffectiveDateInput} from '../../components/terms/EffectiveDateInput';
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
    decimalDigits: mapFields(() => Infinity),
    successMessage: 'Overtime rates saved',
  });
  return (
    <FormScreen form={form} title="Overtime rates">
      {FIELDS.map(field => (
        <DecimalInput
          key={field.name}
          form={form}
          unit="× hourly pay"
          {...field}
        />
      ))}
      <EffectiveDateInput form={form} />
    </FormScreen>
  );
}
