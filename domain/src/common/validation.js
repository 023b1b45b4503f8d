// Field schemas that forms and the server share. Their messages are shown to
// users beside the field.
import {z} from 'zod';
import {describeDigitLimit, hasAtMostDigits} from './decimal.js';
import {formatDecimal} from './format.js';
import {MONEY_LIMIT} from './money.js';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;
export const MIN_YEAR = 1950;
export const MAX_YEAR = 2100;

const YEAR_RANGE_MESSAGE = `Choose a date from ${MIN_YEAR} to ${MAX_YEAR}.`;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

function isInYearRange(text) {
  const year = Number(text.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Trimmed text, which may be blank. */
export function createStringSchema(maxLength, typeMessage) {
  return z
    .string(typeMessage)
    .trim()
    .refine(
      text => text.length <= maxLength || [...text].length <= maxLength,
      `Use at most ${formatDecimal(maxLength)} characters.`,
    )
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      'This text has a character that cannot be saved. Type it again.',
    )
    .meta({maxLength});
}

/** Trimmed text that is not blank. */
export function createTextSchema(maxLength, requiredMessage) {
  return createStringSchema(maxLength, requiredMessage).min(1, requiredMessage);
}

/** Trimmed text; a missing or blank value parses to null. */
export function createOptionalTextSchema(maxLength) {
  return createStringSchema(maxLength, 'Enter text.')
    .nullish()
    .transform(text => text || null);
}

/**
 * A number from `min` to `max` with at most `fractionDigits` decimals.
 * `isPositive` excludes 0.
 */
export function createDecimalSchema({
  fractionDigits,
  min = 0,
  max,
  isPositive = false,
  requiredMessage = 'Enter a number.',
}) {
  const schema = z.number(requiredMessage);
  return (
    isPositive
      ? schema.positive('Enter more than 0.')
      : schema.min(min, `Enter ${formatDecimal(min)} or more.`)
  )
    .max(max, `Enter ${formatDecimal(max)} or less.`)
    .refine(
      value => hasAtMostDigits(value, fractionDigits),
      describeDigitLimit(fractionDigits),
    );
}

/** An amount below `MONEY_LIMIT`; `options` are those of `createDecimalSchema`. */
export function createMoneySchema(currencyDigits, options) {
  return createDecimalSchema({
    fractionDigits: currencyDigits,
    max: MONEY_LIMIT - 10 ** -currencyDigits,
    requiredMessage: 'Enter an amount.',
    ...options,
  });
}

export function createIdSchema(message) {
  return z.guid(message).toLowerCase();
}

export const idSchema = createIdSchema('Choose one from the list.');

export const dateSchema = z.iso
  .date('Choose a date.')
  .refine(isInYearRange, YEAR_RANGE_MESSAGE);

export const monthSchema = z
  .string('Choose a month.')
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Choose a month.')
  .refine(isInYearRange, YEAR_RANGE_MESSAGE);

export const yearSchema = z
  .int('Choose a year.')
  .min(MIN_YEAR, YEAR_RANGE_MESSAGE)
  .max(MAX_YEAR, YEAR_RANGE_MESSAGE);

export const timeSchema = z
  .string('Choose a time.')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.');

/** ISO 8601 with an offset; parses to a Date. */
export const instantSchema = z.iso
  .datetime({offset: true, error: 'Choose a date and time.'})
  .refine(isInYearRange, YEAR_RANGE_MESSAGE)
  .transform(text => new Date(text));

export const flagSchema = z.boolean('Choose yes or no.');

export const nameSchema = createTextSchema(MAX_NAME_LENGTH, 'Enter a name.');

export const idempotencyKeySchema = createOptionalTextSchema(64);

/**
 * Parses `input` with `schema`. Returns `{value}`, or `{fields}` that maps each
 * invalid top-level field to its first message.
 */
export function parseFields(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) {
    return {value: result.data};
  }
  const fields = {};
  for (const issue of result.error.issues) {
    fields[issue.path[0] ?? 'body'] ??= issue.message;
  }
  return {fields};
}

/** Like `schema`, but a missing value parses to null. */
export function createOptionalSchema(schema) {
  return schema.nullable().default(null);
}

export const optionalFlagSchema = flagSchema.nullish().transform(Boolean);

export const optionalNoteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

/** Adds `errors`, a map of field names to messages, to a zod `context`. */
export function addFieldIssues(context, errors) {
  for (const [field, message] of Object.entries(errors ?? {})) {
    context.addIssue({code: 'custom', path: [field], message});
  }
}

/**
 * Runs `findErrors(value)` on each value that `schema` accepts. A transform
 * reuses the compiled parser of `schema`, which a refinement would rebuild.
 */
export function addRules(schema, findErrors) {
  return schema.transform((value, context) => {
    addFieldIssues(context, findErrors(value));
    return value;
  });
}

export function findFutureDateError(date, today) {
  return date > today ? {date: 'Choose today or an earlier date.'} : null;
}
