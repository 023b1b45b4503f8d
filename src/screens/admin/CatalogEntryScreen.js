import {CATALOGS} from '../../components/settings/catalogs';
import {ConfirmButton} from '../../components/ui/ConfirmButton';
import {FormInput} from '../../components/forms/FormInput';
import {FormScreen} from '../../components/forms/FormScreen';
import {EffectiveDateInput} from '../../components/terms/EffectiveDateInput';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {useRecordForm} from '../../hooks/forms/useRecordForm';
import {settingsEndpoints} from '../../services/settings.service';
import {withDecimalFields} from '../../utils/forms/formValues';

export function CatalogEntryScreen({route}) {
  const {catalog, entry} = route.params;
  const {
    path,
    noun,
    exampleName,
    deleteMessage,
    getDefaultValues,
    getSchema,
    getDecimalDigits,
    Fields,
  } = CATALOGS[catalog];
  const context = {
    currencyDigits: useProfile().company.currencyDigits,
    today: useCompanyClock().today,
  };
  const [saveEntry] = settingsEndpoints.saveCatalogEntry.useMutation();
  const [deleteEntry] = settingsEndpoints.deleteCatalogEntry.useMutation();
  const decimalDigits = getDecimalDigits?.(context) ?? {};
  const form = useRecordForm({
    record: entry,
    termFields: entry?.terms && {effectiveDate: Object.keys(entry.terms)},
    decimalDigits,
    defaultValues: {
      name: entry?.name ?? '',
      ...getDefaultValues(entry ?? {}, context),
    },
    schema: withDecimalFields(getSchema(context), decimalDigits),
    onSubmit: fields => saveEntry({path, id: entry?.id, ...fields}).unwrap(),
    getSuccessMessage: ({name}) => `${name} ${entry ? 'saved' : 'added'}`,
  });

  async function confirmDeletion() {
    await deleteEntry({path, id: entry.id}).unwrap();
    form.closeScreen(`${entry.name} deleted`);
  }

  return (
    <FormScreen form={form} title={`${entry ? 'Edit' : 'Add'} ${noun}`}>
      <FormInput
        form={form}
        name="name"
        label="Name"
        placeholder={`For example, ${exampleName}`}
        autoComplete="off"
      />
      <Fields form={form} />
      {entry?.terms && <EffectiveDateInput form={form} />}
      {entry && !form.isSubmitting && (
        <ConfirmButton
          icon="trash-2"
          label={`Delete ${noun}`}
          title={`Delete ${entry.name}?`}
          message={deleteMessage}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
        />
      )}
    </FormScreen>
  );
}
