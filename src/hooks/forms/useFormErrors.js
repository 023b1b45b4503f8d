import {useEffect, useEffectEvent, useRef, useState} from 'react';

/** Flattens react-hook-form's nested `errors` to `{name, message}` entries. */
function listErrors(errors, prefix = '') {
  return Object.entries(errors).flatMap(([key, error = {}]) =>
    typeof error.message === 'string'
      ? [{name: prefix + key, message: error.message}]
      : listErrors(error, `${prefix}${key}.`),
  );
}

/**
 * The `errors` of `hookForm`. Only a submission adds one. An edit clears the
 * edited field's, and keeps another field's only if the schema still reports it.
 */
export function useFormErrors(hookForm) {
  const errors = listErrors(hookForm.formState.errors);
  const mountedFieldNames = useRef(new Set()).current;
  const [editCount, setEditCount] = useState(0);

  const revalidateErrors = useEffectEvent(() => {
    if (errors.length > 0) {
      hookForm.trigger(errors.map(({name}) => name));
    }
  });

  // An effect, because a form's schema can depend on the values that it renders.
  useEffect(() => revalidateErrors(), [editCount]);

  return {
    errors,
    mountedFieldNames,
    handleFieldsEdited(names) {
      hookForm.clearErrors(names);
      setEditCount(count => count + 1);
    },
    /** Shows the API's `fields`; those without an input become the `root` error. */
    showFieldErrors(fields) {
      [...mountedFieldNames]
        .filter(name => name in fields)
        .forEach((name, index) =>
          hookForm.setError(
            name,
            {message: fields[name]},
            {shouldFocus: index === 0},
          ),
        );
      const rootMessages = Object.keys(fields)
        .filter(name => !mountedFieldNames.has(name))
        .map(name => fields[name]);
      if (rootMessages.length > 0) {
        hookForm.setError('root', {message: rootMessages.join(' ')});
      }
    },
  };
}
