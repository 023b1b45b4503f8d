import {loginSchema} from '@tallyday/domain/auth/auth';
import {ActionButton} from '../../components/ui/ActionButton';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {Banner} from '../../components/ui/Banner';
import {EmailInput} from '../../components/forms/EmailInput';
import {PasswordInput} from '../../components/forms/PasswordInput';
import {Stack} from '../../components/ui/Stack';
import {TextAction} from '../../components/ui/TextAction';
import {APP_NAME, APP_TAGLINE} from '../../config/constants';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {accountEndpoints} from '../../services/account.service';

const PASSWORD_ERROR_CODES = ['unauthenticated', 'rate_limited'];

export function SignInScreen({navigation}) {
  const [signIn, {error: signInError}] = accountEndpoints.signIn.useMutation();
  const form = useValidatedForm({
    defaultValues: {email: '', password: ''},
    schema: loginSchema,
    async onSubmit(credentials) {
      const {error} = await signIn(credentials);
      if (error) {
        throw PASSWORD_ERROR_CODES.includes(error.code)
          ? {fields: {password: error.message}}
          : error;
      }
    },
  });
  return (
    <AuthLayout title={APP_NAME} subtitle={APP_TAGLINE} links={['Register']}>
      <EmailInput
        form={form}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Stack>
        <PasswordInput form={form} />
        <Stack align="flex-end">
          <TextAction
            label="Forgot password?"
            onPress={() =>
              navigation.navigate('ForgotPassword', {
                email: form.getValues('email'),
              })
            }
          />
        </Stack>
        <ActionButton
          label="Sign in"
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      </Stack>
      {signInError?.code === 'unauthenticated' && (
        <Banner
          tone="accent"
          title="First time here?"
          message="Set your password with the code in your invitation e-mail."
        />
      )}
      <ActionButton
        variant="secondary"
        label="Invited? Set password"
        onPress={() => navigation.navigate('SetPassword')}
      />
    </AuthLayout>
  );
}
