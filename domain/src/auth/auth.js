import {z} from 'zod';
import {
  createTextSchema,
  MAX_NAME_LENGTH,
  timeSchema,
} from '../common/validation.js';

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@company.com.';
const PASSWORD_MESSAGE = 'Use 8 to 128 characters.';

// RFC 5322's dot-atom at a domain name, with the letters of any script (RFC 6531).
// zod's default refuses `r&d@…`, and its other patterns accept `lee@example`
// or refuse an internationalized domain.
const EMAIL_PATTERN =
  /^(?!\.|.*\.[.@])[\p{L}\p{M}\d.!#$%&'*+/=?^_`{|}~-]+@([\p{L}\d][\p{L}\p{M}\d-]*\.)+\p{L}[\p{L}\p{M}\d-]+$/u;

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .normalize()
  .max(254, {error: EMAIL_MESSAGE, abort: true})
  .check(z.email({pattern: EMAIL_PATTERN, error: EMAIL_MESSAGE}));

export const newPasswordSchema = z
  .string(PASSWORD_MESSAGE)
  .refine(password => {
    const characterCount = [...password].length;
    return characterCount >= 8 && characterCount <= 128;
  }, PASSWORD_MESSAGE)
  .meta({minLength: 8, maxLength: 128});

export const companyNameSchema = createTextSchema(
  MAX_NAME_LENGTH,
  "Enter the company's name.",
);

export const currencySchema = createTextSchema(
  3,
  'Choose a currency.',
).toUpperCase();

export const timeZoneSchema = createTextSchema(64, 'Choose a time zone.');

export const registrationSchema = z
  .object({
    companyName: companyNameSchema,
    currency: currencySchema,
    timeZone: timeZoneSchema,
    workStart: timeSchema,
    workEnd: timeSchema,
    name: createTextSchema(MAX_NAME_LENGTH, 'Enter your name.'),
    email: emailSchema,
    password: newPasswordSchema,
  })
  .refine(({workStart, workEnd}) => workStart !== workEnd, {
    path: ['workEnd'],
    error: 'Choose an end that differs from the start.',
  });

export const currentPasswordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(256, PASSWORD_MESSAGE);

export const loginSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const codeSchema = z.object({
  token: createTextSchema(64, 'Enter the code from your e-mail.'),
});

export const setPasswordSchema = codeSchema.extend({
  password: newPasswordSchema,
});

export const forgotPasswordSchema = z.object({email: emailSchema});
