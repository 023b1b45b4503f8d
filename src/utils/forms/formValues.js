import {
  findAmbiguity,
  parseDecimalInput,
} from '@tallyday/domain/common/decimal';
import {formatDecimal} from '@tallyday/domain/common/format';
import {z} from 'zod';

/** Returns the text that a `DecimalInput` starts with for a stored `value`. */
export function formatDecimalInput(value, minimumDigits = 0) {
  const text =
    value == null
      ? ''
      : formatDecimal(value, minimumDigits).replaceAll(',', '');
  return findAmbiguity(text)?.readings[1] ?? text;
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

/**
 * Returns a schema that checks `convertValues(formValues).values` with `schema`.
 * Unlike `z.preprocess`, it does so despite conversion `errors`, so that one
 * submission reports every invalid field.
 */
export function withValueConversion(schema, convertValues) {
  return z.transform((formValues, context) => {
    const {values, errors} = convertValues(formValues);
    for (const [name, message] of Object.entries(errors)) {
      context.addIssue({code: 'custom', path: [name], message});
    }
    const {data, error} = schema.safeParse(values);
    for (const {path, message} of error?.issues ?? []) {
      context.addIssue({code: 'custom', path, message});
    }
    return data;
  });
}

/** Like `schema`, but the fields that `decimalDigits` names are text as typed. */
export function withDecimalFields(schema, decimalDigits) {
  return withValueConversion(schema, formValues =>
    parseDecimalFields(formValues, decimalDigits),
  );
}
