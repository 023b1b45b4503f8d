import {useState} from 'react';
import {FormInput} from '../forms/FormInput';

/** The `name` of a `useRecordForm`, and its `staffNumber` once stored or asked for. */
export function NameInputs({form}) {
  const [isAddingNumber, setIsAddingNumber] = useState(false);
  const hasNumberInput = isAddingNumber || Boolean(form.record?.staffNumber);
  const inputProps = {form, autoComplete: 'off', autoCorrect: false};
  return (
    <>
      <FormInput
        {...inputProps}
        name="name"
        label="Name"
        autoCapitalize="words"
        action={
          !hasNumberInput && {
            label: 'Add staff number',
            onPress: () => setIsAddingNumber(true),
          }
        }
      />
      {hasNumberInput && (
        <FormInput
          {...inputProps}
          name="staffNumber"
          label="Staff number"
          hint="It appears in the pay export."
          autoCapitalize="characters"
          autoFocus={isAddingNumber}
        />
      )}
    </>
  );
}
