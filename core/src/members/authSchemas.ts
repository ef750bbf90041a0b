import { object, string, type InferType, type TestConfig } from 'yup';
import { createTextSchema, createTextTransform } from '../common/schemas.ts';
import { normalizeCode, normalizeEmail, normalizePhone } from './contactDetails.ts';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;

/** bcrypt ignores input past this length. */
const MAX_PASSWORD_BYTES = 72;
const MAX_CREDENTIAL_LENGTH = 254;

const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`);
const normalizedEmailSchema = string().email().matches(/@.+\./);
const credentialSchema = createTextSchema(MAX_CREDENTIAL_LENGTH).test('required', (value) => value !== '');

/** A format test that leaves absent, empty and oversized text to credentialSchema. */
function createFormatTest(name: string, isValid: (text: string) => boolean): TestConfig<string | undefined> {
  return { name, test: (value) => !value || value.length > 2 * MAX_CREDENTIAL_LENGTH || isValid(value) };
}

const emailSchema = credentialSchema
  .test(createFormatTest('invalid_email', (text) => normalizedEmailSchema.isValidSync(normalizeEmail(text))))
  .transform(createTextTransform(normalizeEmail));

const phoneSchema = credentialSchema
  .test(createFormatTest('invalid_phone_number', (text) => normalizePhone(text) !== null))
  .transform(createTextTransform(normalizePhone));

const codeSchema = credentialSchema
  .test(createFormatTest('incomplete_code', (text) => CODE_PATTERN.test(normalizeCode(text))))
  .transform(createTextTransform(normalizeCode))
  .defined();

const newPasswordSchema = credentialSchema
  .min(MIN_PASSWORD_LENGTH)
  .test(
    createFormatTest(
      'password_too_long',
      (text) => new TextEncoder().encode(text.normalize()).length <= MAX_PASSWORD_BYTES,
    ),
  );

export const registrationSchema = object({
  email: emailSchema.defined(),
  password: newPasswordSchema.defined(),
  phone: phoneSchema.nullable(),
});

export const passwordSignInSchema = object({ email: emailSchema.defined(), password: credentialSchema.defined() });

/** Requires exactly one of `email` and `phone`. */
export const codeRequestSchema = object({
  email: emailSchema
    .nullable()
    .test('one_identifier', (email, { parent }) => (email == null) !== ((parent as { phone?: unknown }).phone == null)),
  phone: phoneSchema.nullable(),
});

export const codeSignInSchema = codeRequestSchema.shape({
  code: codeSchema,
  newPassword: newPasswordSchema.nullable(),
});

export const accountResetSchema = object({ newPassword: newPasswordSchema.defined() });
export const passwordChangeSchema = accountResetSchema.shape({ currentPassword: credentialSchema.defined() });
export const phoneUpdateSchema = object({ phone: phoneSchema.nullable().defined() });
export const phoneConfirmationSchema = object({ code: codeSchema });

export type Registration = InferType<typeof registrationSchema>;
export type PasswordSignIn = InferType<typeof passwordSignInSchema>;
export type CodeRequest = InferType<typeof codeRequestSchema>;
export type CodeSignIn = InferType<typeof codeSignInSchema>;
export type PasswordChange = InferType<typeof passwordChangeSchema>;
