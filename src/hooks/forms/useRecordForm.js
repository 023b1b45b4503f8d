import {useState} from 'react';
import {useValidatedForm} from './useValidatedForm';

function pickChangedFields(record, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name]),
    ),
  );
}

/**
 * A `useValidatedForm` whose screen closes with a toast once saved. With a
 * stored `record`, `onSubmit` receives only the changed fields, so a stale
 * record cannot overwrite a concurrent edit.
 */
export function useRecordForm({
  record,
  defaultValues,
  schema,
  onSubmit,
  getSuccessMessage,
}) {
  // A refetched `record` would differ from the inputs in fields nobody edited.
  const [initialRecord] = useState(record);

  const form = useValidatedForm({
    defaultValues,
    schema,
    onSubmit: values =>
      onSubmit(
        initialRecord ? pickChangedFields(initialRecord, values) : values,
      ),
    onSuccess: result => form.closeScreen(getSuccessMessage(result)),
  });
  return form;
}
