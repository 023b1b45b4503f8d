import {FormInput} from './FormInput';

export function EmailInput(props) {
  return (
    <FormInput
      name="email"
      label="Work e-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
