import {useFormState} from 'react-hook-form';
import {Banner} from '../Banner';

/** Shows the errors of `form` that belong to none of its fields. */
export function FormErrorBanner({form}) {
  const {errors} = useFormState({control: form.control});
  return errors.root ? (
    <Banner tone="danger" message={errors.root.message} />
  ) : null;
}
