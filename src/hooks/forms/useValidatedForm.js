import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {showSuccessToast} from '../../utils/ui/toast';
import {useAction} from '../common/useAction';

/**
 * Creates the `form` that `FormScreen` and the inputs take.
 *
 * `parseValues(values, options)` returns `{value}` or `{fields}`, and
 * `onSubmit(value, options)` sends the value; `options` is the argument of
 * `form.submit`. An error with `fields` shows each message beside its field, or
 * in a banner if the form has no such field. Any other error shows a toast. The
 * contents are always kept. `onSuccess(result, options)` may leave the screen.
 */
export function useValidatedForm({
  defaultValues,
  parseValues,
  onSubmit,
  onSuccess,
}) {
  const navigation = useNavigation();
  const hookForm = useForm({defaultValues});
  const isCompleteRef = useRef(false);
  const mountedFieldNames = useRef(new Set()).current;

  function showFieldErrors(fields) {
    const names = Object.keys(fields);
    const bannerNames = names.filter(name => !mountedFieldNames.has(name));
    const visibleNames = [...mountedFieldNames].filter(name => name in fields);
    visibleNames.forEach((name, index) =>
      hookForm.setError(
        name,
        {message: fields[name]},
        {shouldFocus: index === 0},
      ),
    );
    if (bannerNames.length > 0) {
      hookForm.setError('root', {
        message: bannerNames.map(name => fields[name]).join(' '),
      });
    }
  }

  const [submitForm, isSubmitting] = useAction(async options => {
    Keyboard.dismiss();
    hookForm.clearErrors();
    const {value, fields} = parseValues(hookForm.getValues(), options);
    if (fields) {
      showFieldErrors(fields);
      return;
    }
    try {
      const result = await onSubmit(value, options);
      isCompleteRef.current = true;
      onSuccess?.(result, options);
    } catch (error) {
      if (!error.fields) {
        throw error;
      }
      showFieldErrors(error.fields);
    }
  });

  return {
    control: hookForm.control,
    getValues: hookForm.getValues,
    setFocus: hookForm.setFocus,
    clearErrors: hookForm.clearErrors,
    /** Sets several fields as if the user had entered them. */
    setValues(changes) {
      for (const [name, value] of Object.entries(changes)) {
        hookForm.setValue(name, value, {shouldDirty: true});
        hookForm.clearErrors(name);
      }
    },
    showFieldErrors,
    /** Shows `message` and calls `leaveScreen`, without the question about unsaved changes. */
    closeScreen(message, leaveScreen = navigation.goBack) {
      isCompleteRef.current = true;
      showSuccessToast(message);
      // The user may have left while the request was pending.
      if (navigation.isFocused()) {
        leaveScreen();
      }
    },
    // The screen stays tappable during the transition that follows a success.
    submit: options =>
      isCompleteRef.current ? undefined : submitForm(options),
    isSubmitting,
    isCompleteRef,
    mountedFieldNames,
  };
}
