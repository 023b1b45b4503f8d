import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {showSuccessToast} from '../utils/toast';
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
 * record cannot overwrite a concurrent edit. `form.closeScreen(message)` closes
 * the screen without the discard confirmation.
 */
export function useRecordForm({
  record,
  defaultValues,
  parseValues,
  onSubmit,
  getSuccessMessage,
}) {
  const navigation = useNavigation();
  // A refetched `record` would differ from the inputs in fields nobody edited.
  const [initialRecord] = useState(record);

  function closeScreen(message) {
    form.isCompleteRef.current = true;
    showSuccessToast(message);
    // The user may have left while the request was pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const form = useValidatedForm({
    defaultValues,
    parseValues,
    onSubmit: values =>
      onSubmit(
        initialRecord ? pickChangedFields(initialRecord, values) : values,
      ),
    onSuccess: result => closeScreen(getSuccessMessage(result)),
  });
  return {...form, closeScreen};
}
