import {setPasswordSchema} from '@tallyday/domain/auth/auth';
import {ActionButton} from '../../components/ui/ActionButton';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {Banner} from '../../components/ui/Banner';
import {CodeInput} from '../../components/forms/CodeInput';
import {PasswordInput} from '../../components/forms/PasswordInput';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {accountEndpoints} from '../../services/account.service';

export function SetPasswordScreen({route}) {
  const [setPassword] = accountEndpoints.setPassword.useMutation();
  const form = useValidatedForm({
    defaultValues: {token: '', password: ''},
    schema: setPasswordSchema,
    onSubmit: input => setPassword(input).unwrap(),
  });
  return (
    <AuthLayout
      title="Set your password"
      subtitle="Use the code that we e-mailed you."
      links={['ForgotPassword', 'SignIn', 'Register']}>
      {route.params && (
        <Banner
          tone={route.params.limitMessage ? 'warning' : 'success'}
          icon="mail"
          title="Check your e-mail"
          message={
            route.params.limitMessage ??
            `If ${route.params.email} has an account, a code is on its way.`
          }
        />
      )}
      <CodeInput form={form} />
      <PasswordInput form={form} label="New password" isNew />
      <ActionButton
        label="Set password"
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}
