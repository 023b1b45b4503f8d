import {FormInput} from './FormInput';

/** Holds the text as typed; `withDecimalFields` reads it with either separator. */
export function DecimalInput(props) {
  return (
    <FormInput
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
