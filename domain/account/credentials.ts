import { object, string, type ObjectSchema } from 'yup';

export interface Credentials {
  email: string;
  password: string;
}

/** The schemas' error messages, which the forms use as translation keys. */
export type CredentialsErrorKey =
  'emailRequired' | 'emailInvalid' | 'passwordRequired' | 'passwordTooShort' | 'passwordTooLong';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

/** Removes what keyboards and pasting add: capitals, spaces, invisible characters and wrappers. */
function normalizeEmail(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?([@.]) ?/g, '$1')
    .trim()
    .replace(/^[^<]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:|\.$/g, '');
}

const emailSchema = string()
  .transform(normalizeEmail)
  .required('emailRequired')
  .max(MAX_EMAIL_LENGTH, 'emailInvalid')
  .matches(EMAIL_PATTERN, { message: 'emailInvalid', excludeEmptyString: true });

export const signInSchema: ObjectSchema<Credentials> = object({
  email: emailSchema,
  password: string().required('passwordRequired'),
});

export const signUpSchema: ObjectSchema<Credentials> = object({
  email: emailSchema,
  password: string()
    .defined()
    .min(MIN_PASSWORD_LENGTH, 'passwordTooShort')
    .max(MAX_PASSWORD_LENGTH, 'passwordTooLong'),
});

export const forgotPasswordSchema: ObjectSchema<Credentials> = object({
  email: emailSchema,
  password: string().defined(),
});
