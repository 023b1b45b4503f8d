import {parseDecimalInput} from '@tallyday/domain/common/decimal';
import {formatDecimal} from '@tallyday/domain/common/format';
import {parseFields} from '@tallyday/domain/common/validation';

/** Returns the text that a `DecimalInput` starts with for a stored `value`. */
export function formatDecimalInput(value, minimumDigits = 0) {
  return value == null
    ? ''
    : formatDecimal(value, minimumDigits).replaceAll(',', '');
}

/**
 * Parses the text fields of `values` that `decimalDigits` names. Returns the
 * `values`, with null for blank or invalid text, and the `errors` by field.
 */
export function parseDecimalFields(values, decimalDigits) {
  const result = {values: {...values}, errors: {}};
  for (const [name, fractionDigits] of Object.entries(decimalDigits)) {
    const {value = null, error} = parseDecimalInput(
      values[name],
      fractionDigits,
    );
    result.values[name] = value;
    if (error) {
      result.errors[name] = error;
    }
  }
  return result;
}

/** Checks the result of `parseDecimalFields` with the zod `schema`: `{value}` or `{fields}`. */
export function checkParsedValues(schema, {values, errors}) {
  const result = parseFields(schema, values);
  return Object.keys(errors).length > 0
    ? {fields: {...result.fields, ...errors}}
    : result;
}

export function parseFormValues(schema, formValues, decimalDigits = {}) {
  return checkParsedValues(
    schema,
    parseDecimalFields(formValues, decimalDigits),
  );
}
