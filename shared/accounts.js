import { strToU8 } from 'fflate';
import { z } from 'zod';
import { defineEmailField, defineTextField } from './fields.js';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores input past 72 bytes, so longer passwords are refused. */
const MAX_PASSWORD_BYTES = 72;
export const ACCOUNT_CODE_LENGTH = 6;
export const ACCOUNT_CODE_LIFETIME_MINUTES = 30;

export const isWithinPasswordLimit = password =>
  strToU8(password).length <= MAX_PASSWORD_BYTES;

/** NFKC makes "ê" match however a keyboard composes it. */
const definePasswordField = () =>
  z.string('required').min(1, 'required').normalize('NFKC');

const defineNewPasswordField = () =>
  definePasswordField()
    .min(MIN_PASSWORD_LENGTH, `password_too_short:${MIN_PASSWORD_LENGTH}`)
    .refine(isWithinPasswordLimit, `password_too_long:${MAX_PASSWORD_BYTES}`);

const defineAccountCodeField = () =>
  z
    .string('required')
    .overwrite(text => text.replace(/[\s-]/g, ''))
    .min(1, 'required')
    .regex(
      new RegExp(`^\\d{${ACCOUNT_CODE_LENGTH}}$`),
      `invalid_code_format:${ACCOUNT_CODE_LENGTH}`,
    );

export const defineDisplayNameField = () => defineTextField(60);

export const signUpSchema = z.object({
  displayName: defineDisplayNameField(),
  email: defineEmailField(),
  password: defineNewPasswordField(),
  hasConsent: z.literal(true, 'consent_required'),
});

export const signInSchema = z.object({
  email: defineEmailField(),
  password: definePasswordField(),
});

export const verifyEmailSchema = z.object({ code: defineAccountCodeField() });

export const requestPasswordResetSchema = z.object({
  email: defineEmailField(),
});

export const resetPasswordSchema = z.object({
  email: defineEmailField(),
  code: defineAccountCodeField(),
  newPassword: defineNewPasswordField(),
});

export const changePasswordSchema = z.object({
  currentPassword: definePasswordField(),
  newPassword: defineNewPasswordField(),
});

export const correctEmailSchema = z.object({
  email: defineEmailField(),
  password: definePasswordField(),
});

export const deleteAccountSchema = z.object({
  password: definePasswordField(),
});
