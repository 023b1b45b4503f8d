import {z} from 'zod';
import {
  companyNameSchema,
  currentPasswordSchema,
  loginSchema,
  newPasswordSchema,
} from '../auth/auth.js';

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});

/** `email` is the new address, and `password` the current one. */
export const emailChangeSchema = loginSchema;

export const accountDeletionSchema = z.object({
  password: currentPasswordSchema,
});

export const companyDeletionSchema = z.object({
  companyName: companyNameSchema,
  password: currentPasswordSchema,
});
