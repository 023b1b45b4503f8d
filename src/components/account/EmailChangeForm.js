import {emailChangeSchema} from '@tallyday/domain/account/account';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {useProfile} from '../../hooks/profile/useProfile';
import {accountEndpoints} from '../../services/account.service';
import {EmailInput} from '../forms/EmailInput';
import {FormScreen} from '../forms/FormScreen';
import {PasswordInput} from '../forms/PasswordInput';
import {AppText} from '../ui/AppText';

export function EmailChangeForm({title, initialEmail, onRequested}) {
  const {employee} = useProfile();
  const [requestEmailChange] =
    accountEndpoints.requestEmailChange.useMutation();
  const form = useValidatedForm({
    defaultValues: {email: initialEmail ?? '', password: ''},
    schema: emailChangeSchema,
    async onSubmit(input) {
      await requestEmailChange(input).unwrap();
      onRequested(input.email);
    },
  });
  return (
    <FormScreen form={form} title={title} submitLabel="Send code">
      <AppText color="secondary">
        {`We will e-mail a code to your new address. Until you enter it, you sign in with ${employee.email}.`}
      </AppText>
      <EmailInput
        form={form}
        label="New e-mail"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordInput form={form} />
    </FormScreen>
  );
}
