import {FormInput} from './FormInput';

export function CodeInput(props) {
  return (
    <FormInput
      name="token"
      label="Code"
      placeholder="XXXX-XXXX-XXXX-XXXX"
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
