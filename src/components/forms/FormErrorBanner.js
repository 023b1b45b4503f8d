import {AppText} from '../ui/AppText';
import {Banner} from '../ui/Banner';

/**
 * Goes beside the submit button. It shows the errors that belong to no field of
 * `form`, or points to those that do, which may be scrolled out of view.
 */
export function FormErrorBanner({form}) {
  const {errors, mountedFieldNames} = form;
  const messages = errors
    .filter(({name}) => !mountedFieldNames.has(name))
    .map(({message}) => message);
  if (messages.length > 0) {
    return <Banner tone="danger" message={messages.join(' ')} />;
  }
  return (
    errors.length > 0 && (
      <AppText variant="detail" color="danger" align="center">
        Check the messages above.
      </AppText>
    )
  );
}
