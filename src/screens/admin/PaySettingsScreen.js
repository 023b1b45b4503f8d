import {MoneyInput} from '../../components/forms/MoneyInput';
import {DecimalInput} from '../../components/forms/DecimalInput';
import {FormScreen} from '../../components/forms/FormScreen';
import {EffectiveDateInput} from '../../components/terms/EffectiveDateInput';
import {useProfile} from '../../hooks/profile/useProfile';
import {useSettingsForm} from '../../hooks/settings/useSettingsForm';
import {formatDecimalInput} from '../../utils/forms/formValues';

export function PaySettingsScreen() {
  const {monthlyWorkDays, monthlyClaimCap, currencyDigits} =
    useProfile().settings;
  const form = useSettingsForm({
    defaultValues: {
      monthlyWorkDays: formatDecimalInput(monthlyWorkDays),
      monthlyClaimCap: formatDecimalInput(monthlyClaimCap, currencyDigits),
    },
    decimalDigits: {monthlyWorkDays: 0, monthlyClaimCap: currencyDigits},
    successMessage: 'Pay rules saved',
  });
  return (
    <FormScreen form={form} title="Pay rules">
      <DecimalInput
        form={form}
        name="monthlyWorkDays"
        label="Work days a month"
        unit="days"
        inputMode="numeric"
        hint="Base salary divided by this is the daily rate for overtime and unpaid leave."
      />
      <MoneyInput
        form={form}
        name="monthlyClaimCap"
        label="Monthly claim cap"
        placeholder="No cap"
        hint="The most that one person is paid for a month’s claims. Mileage is not capped. Leave empty for no cap."
      />
      <EffectiveDateInput form={form} />
    </FormScreen>
  );
}
