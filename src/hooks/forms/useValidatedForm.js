import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {showSuccessToast} from '../../utils/ui/toast';
import {useAction} from '../common/useAction';
import {useFormErrors} from './useFormErrors';

/**
 * Creates the `form` that `FormScreen` and the inputs take.
 *
 * `onSubmit(value, options)` sends the output of the zod `schema`; `options` is
 * the argument of `form.submit`. `getSchema(options)` replaces a `schema` that
 * depends on them or on the form's values. An error with `fields` shows each
 * message beside its field, or in a banner if the form has no such field. Any
 * other error shows a toast. The contents are always kept.
 * `onSuccess(result, options)` may leave the screen.
 */
export function useValidatedForm({
  defaultValues,
  schema,
  getSchema = () => schema,
  onSubmit,
  onSuccess,
}) {
  const navigation = useNavigation();
  const isCompleteRef = useRef(false);
  const submitOptionsRef = useRef({});
  const hookForm = useForm({
    defaultValues,
    resolver: (...resolverArguments) =>
      zodResolver(getSchema(submitOptionsRef.current))(...resolverArguments),
    reValidateMode: 'onSubmit',
  });
  const formErrors = useFormErrors(hookForm);

  async function sendValue(value, options) {
    try {
      const result = await onSubmit(value, options);
      isCompleteRef.current = true;
      onSuccess?.(result, options);
    } catch (error) {
      if (!error.fields) {
        throw error;
      }
      formErrors.showFieldErrors(error.fields);
    }
  }

  const [submitForm, isSubmitting] = useAction((options = {}) => {
    Keyboard.dismiss();
    submitOptionsRef.current = options;
    return hookForm.handleSubmit(value => sendValue(value, options))();
  });

  return {
    ...formErrors,
    control: hookForm.control,
    getValues: hookForm.getValues,
    setFocus: hookForm.setFocus,
    clearErrors: hookForm.clearErrors,
    /** Sets several fields as if the user had entered them. */
    setValues(changes) {
      for (const [name, value] of Object.entries(changes)) {
        hookForm.setValue(name, value, {shouldDirty: true});
      }
      formErrors.handleFieldsEdited(Object.keys(changes));
    },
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
  };
}
