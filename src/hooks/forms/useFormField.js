import {useEffect} from 'react';
import {useController} from 'react-hook-form';

/** Binds an input to the field `name` of `form`. Editing clears the field's error. */
export function useFormField(form, name) {
  const {control, handleFieldsEdited, mountedFieldNames} = form;
  const {field, fieldState} = useController({control, name});

  useEffect(() => {
    mountedFieldNames.add(name);
    return () => {
      mountedFieldNames.delete(name);
    };
  }, [mountedFieldNames, name]);

  return {
    value: field.value,
    inputRef: field.ref,
    error: fieldState.error?.message,
    // What is on screen must stay what was sent.
    isReadOnly: Boolean(form.isSubmitting || form.isReadOnly),
    setValue(value) {
      field.onChange(value);
      handleFieldsEdited([name]);
    },
  };
}
