import { strToU8 } from 'fflate';
import { z } from 'zod';
import { emailField, textField } from './fields.js';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores input past 72 bytes, so longer passwords are refused. */
export const MAX_PASSWORD_BYTES = 72;
export const ACCOUNT_CODE_LENGTH = 6;
export const ACCOUNT_CODE_LIFETIME_MINUTES = 30;

export const isWithinPasswordLimit = password =>
  strToU8(password).length <= MAX_PASSWORD_BYTES;

/** NFKC makes "ê" match however a keyboard composes it. */
export const passwordField = () =>
  z.string('required').min(1, 'required').normalize('NFKC');

const newPasswordField = () =>
  passwordField()
    .min(MIN_PASSWORD_LENGTH, `password_too_short:${MIN_PASSWORD_LENGTH}`)
    .refine(isWithinPasswordLimit, `password_too_long:${MAX_PASSWORD_BYTES}`);

const accountCodeField = () =>
  z
    .string('required')
    .overwrite(text => text.replace(/[\s-]/g, ''))
    .min(1, 'required')
    .regex(
      new RegExp(`^\\d{${ACCOUNT_CODE_LENGTH}}$`),
      `invalid_code_format:${ACCOUNT_CODE_LENGTH}`,
    );

export const displayNameField = () => textField(60);

export const signUpSchema = z.object({
  displayName: displayNameField(),
  email: emailField(),
  password: newPasswordField(),
  hasConsent: z.literal(true, 'consent_required'),
});

export const signInSchema = z.object({
  email: emailField(),
  password: passwordField(),
});

export const verifyEmailSchema = z.object({ code: accountCodeField() });

export const requestPasswordResetSchema = z.object({ email: emailField() });

export const resetPasswordSchema = z.object({
  email: emailField(),
  code: accountCodeField(),
  newPassword: newPasswordField(),
});

export const changePasswordSchema = z.object({
  currentPassword: passwordField(),
  newPassword: newPasswordField(),
});

export const correctEmailSchema = z.object({
  email: emailField(),
  password: passwordField(),
});

export const deleteAccountSchema = z.object({ password: passwordField() });
