import { z } from 'zod';

/** The limits of server/openapi.yaml. Messages are shown to the user. */
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Use an address like name@example.com.';
const LONG_PASSWORD_MESSAGE = `Use at most ${MAX_PASSWORD_LENGTH} characters.`;

const emailSchema = z
  .string()
  .trim()
  .min(1, { error: 'Enter your e-mail address.', abort: true })
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .regex(/^[^@\s]+@[^@\s]+\.[^@\s]+$/, INVALID_EMAIL_MESSAGE);

export const passwordFormSchema = z.object({
  password: z
    .string()
    .min(1, 'Enter your password.')
    .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE),
});

export const signInFormSchema = passwordFormSchema.extend({ email: emailSchema });

export const newCredentialsFormSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE),
});

export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite(text => text.replace(/\s/g, ''))
    .regex(/^\d{6}$/, 'Enter the six digits from the e-mail.'),
});
