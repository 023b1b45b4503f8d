import {createSettingsChangesSchema} from '@tallyday/domain/settings/settings';
import {settingsEndpoints} from '../../services/settings.service';
import {withDecimalFields} from '../../utils/forms/formValues';
import {useProfile} from '../profile/useProfile';
import {useRecordForm} from '../forms/useRecordForm';

/**
 * A form for the settings that `defaultValues` names. `refineSchema` adds the
 * form's own rules to those of the API.
 */
export function useSettingsForm({
  defaultValues,
  decimalDigits = {},
  refineSchema = schema => schema,
  successMessage,
}) {
  const {settings} = useProfile();
  const [updateSettings] = settingsEndpoints.updateSettings.useMutation();
  return useRecordForm({
    record: settings,
    termFields: {
      effectiveDate: Object.keys(defaultValues).filter(
        field => settings.terms[field],
      ),
    },
    decimalDigits,
    defaultValues,
    schema: withDecimalFields(
      refineSchema(createSettingsChangesSchema(settings.currencyDigits)),
      decimalDigits,
    ),
    onSubmit: changes => updateSettings(changes).unwrap(),
    getSuccessMessage: () => successMessage,
  });
}
