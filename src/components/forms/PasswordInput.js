import {useState} from 'react';
import {IconAction} from '../ui/IconAction';
import {FormInput} from './FormInput';

/** The keyboard's Go key submits the form. Other props go to the `FormInput`. */
export function PasswordInput({
  form,
  label = 'Password',
  isNew,
  ...inputProps
}) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormInput
      form={form}
      name="password"
      label={label}
      hint={isNew && 'At least 8 characters.'}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={() => form.submit()}
      trailing={
        <IconAction
          icon={isRevealed ? 'eye-off' : 'eye'}
          size={18}
          color="secondary"
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...inputProps}
    />
  );
}
