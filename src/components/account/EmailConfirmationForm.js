import {codeSchema} from '@tallyday/domain/auth/auth';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {accountEndpoints} from '../../services/account.service';
import {CodeInput} from '../forms/CodeInput';
import {FormScreen} from '../forms/FormScreen';
import {Banner} from '../ui/Banner';
import {TextAction} from '../ui/TextAction';

export function EmailConfirmationForm({title, email, onRestart}) {
  const [confirmEmailChange] =
    accountEndpoints.confirmEmailChange.useMutation();
  const form = useValidatedForm({
    defaultValues: {token: ''},
    schema: codeSchema,
    onSubmit: input => confirmEmailChange(input).unwrap(),
    onSuccess: () => form.closeScreen('E-mail changed'),
  });
  return (
    <FormScreen form={form} title={title} submitLabel="Confirm">
      <Banner
        tone="accent"
        icon="mail"
        title="Check your new e-mail"
        message={`The code goes to ${email} and lasts 1 hour.`}
      />
      <CodeInput
        form={form}
        hint="Your password stays the same. Other devices are signed out."
      />
      <TextAction label="Send a new code" onPress={onRestart} />
    </FormScreen>
  );
}
