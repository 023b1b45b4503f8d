import {CompanyDeletionRow} from '../../components/account/CompanyDeletionRow';
import {CompanyExportRow} from '../../components/exports/CompanyExportRow';
import {FormInput} from '../../components/forms/FormInput';
import {FormScreen} from '../../components/forms/FormScreen';
import {LocalePickers} from '../../components/forms/LocalePickers';
import {ListSection} from '../../components/ui/ListSection';
import {useProfile} from '../../hooks/profile/useProfile';
import {useSettingsForm} from '../../hooks/settings/useSettingsForm';

export function CompanySettingsScreen() {
  const {name, currency, timeZone} = useProfile().settings;
  const form = useSettingsForm({
    defaultValues: {name, currency, timeZone},
    successMessage: 'Company saved',
  });
  return (
    <FormScreen form={form} title="Company">
      <FormInput
        form={form}
        name="name"
        label="Company name"
        autoCapitalize="words"
      />
      <LocalePickers
        form={form}
        currencyHint="Amounts are not converted. You can change it until the first claim, trip or pay run."
        timeZoneHint="A change applies from now. Earlier days keep their times."
      />
      <ListSection title="Your data">
        <CompanyExportRow />
        <CompanyDeletionRow />
      </ListSection>
    </FormScreen>
  );
}
