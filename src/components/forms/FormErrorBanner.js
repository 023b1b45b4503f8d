import {useFormState} from 'react-hook-form';
import {AppText} from '../ui/AppText';
import {Banner} from '../ui/Banner';

/**
 * Goes beside the submit button. It shows the errors that belong to no field of
 * `form`, or points to those that do, which may be scrolled out of view.
 */
export function FormErrorBanner({form}) {
  const {errors} = useFormState({control: form.control});
  if (errors.root) {
    return <Banner tone="danger" message={errors.root.message} />;
  }
  return (
    Object.keys(errors).length > 0 && (
      <AppText variant="detail" color="danger" align="center">
        Check the messages above.
      </AppText>
    )
  );
}
