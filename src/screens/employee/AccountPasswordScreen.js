import {passwordChangeSchema} from '@tallyday/domain/account/account';
import {FormScreen} from '../../components/forms/FormScreen';
import {PasswordInput} from '../../components/forms/PasswordInput';
import {AppText} from '../../components/ui/AppText';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {accountEndpoints} from '../../services/account.service';

export function AccountPasswordScreen() {
  const [changePassword] = accountEndpoints.changePassword.useMutation();
  const form = useValidatedForm({
    defaultValues: {currentPassword: '', password: ''},
    schema: passwordChangeSchema,
    onSubmit: input => changePassword(input).unwrap(),
    onSuccess: () => form.closeScreen('Password changed'),
  });
  return (
    <FormScreen form={form} title="Change password">
      <AppText color="secondary">
        You stay signed in here. Your other devices are signed out.
      </AppText>
      <PasswordInput
        form={form}
        name="currentPassword"
        label="Current password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordInput form={form} label="New password" isNew />
    </FormScreen>
  );
}
