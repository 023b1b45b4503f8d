import {forgotPasswordSchema} from '@tallyday/domain/auth/auth';
import {ActionButton} from '../../components/ui/ActionButton';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {EmailInput} from '../../components/forms/EmailInput';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {accountEndpoints} from '../../services/account.service';

export function PasswordResetScreen({navigation, route}) {
  const [requestPasswordReset] =
    accountEndpoints.requestPasswordReset.useMutation();
  const form = useValidatedForm({
    defaultValues: {email: route.params?.email ?? ''},
    schema: forgotPasswordSchema,
    async onSubmit(input) {
      const {error} = await requestPasswordReset(input);
      if (error && error.code !== 'rate_limited') {
        throw error;
      }
      navigation.replace('SetPassword', {
        ...input,
        limitMessage: error?.message,
      });
    },
  });
  return (
    <AuthLayout
      title="Forgot your password?"
      subtitle="We will e-mail you a code to set a new one."
      links={['SetPassword', 'SignIn']}>
      <EmailInput
        form={form}
        enterKeyHint="send"
        onSubmitEditing={() => form.submit()}
      />
      <ActionButton
        label="Send code"
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}
