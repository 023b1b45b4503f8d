import {FormScreen} from '../forms/FormScreen';
import {PasswordInput} from '../forms/PasswordInput';
import {ActionButton} from '../ui/ActionButton';

/** The screen of a `useDeletionForm`. Only its button submits, never the keyboard. */
export function DeletionFormScreen({form, title, children}) {
  return (
    <FormScreen
      form={form}
      title={title}
      offlineMessage="Deleting needs a connection."
      footer={
        <ActionButton
          variant="destructive"
          label={title}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      {children}
      <PasswordInput form={form} enterKeyHint="done" onSubmitEditing={null} />
    </FormScreen>
  );
}
