import {registrationSchema} from '@tallyday/domain/auth/auth';
import {ActionButton} from '../../components/ui/ActionButton';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {EmailInput} from '../../components/forms/EmailInput';
import {FormInput} from '../../components/forms/FormInput';
import {LocalePickers} from '../../components/forms/LocalePickers';
import {PasswordInput} from '../../components/forms/PasswordInput';
import {WorkHoursInputs} from '../../components/forms/WorkHoursInputs';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {accountEndpoints} from '../../services/account.service';

export function RegisterScreen() {
  const [registerCompany] = accountEndpoints.registerCompany.useMutation();
  const form = useValidatedForm({
    defaultValues: {
      companyName: '',
      currency: null,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      workStart: '09:00',
      workEnd: '17:00',
      name: '',
      email: '',
      password: '',
    },
    schema: registrationSchema,
    onSubmit: registration => registerCompany(registration).unwrap(),
  });
  return (
    <AuthLayout
      title="Register your company"
      subtitle="You become its HR administrator."
      links={['SignIn', 'SetPassword', 'ForgotPassword']}>
      <FormInput
        form={form}
        name="companyName"
        label="Company name"
        autoCapitalize="words"
      />
      <LocalePickers form={form} />
      <WorkHoursInputs form={form} />
      <FormInput
        form={form}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailInput form={form} />
      <PasswordInput form={form} isNew />
      <ActionButton
        label="Register"
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
      <DiscardGuard form={form} />
    </AuthLayout>
  );
}
