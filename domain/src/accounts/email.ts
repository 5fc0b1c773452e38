import { z } from 'zod/v3';

const EMAIL_MAX_LENGTH = 254;
const EMAIL_PATTERN = /^[a-z0-9_'-]+(\.[a-z0-9_'-]+)*@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z]{2,}$/;

/** Copying an address can add invisible format characters, and iOS replaces a typed apostrophe. */
function normalizeTypedEmail(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replaceAll('’', "'")
    .trim()
    .toLowerCase();
}

/** Normalizes an address and drops its `+tag`, so that one mailbox has one account. */
export const emailSchema = z
  .string()
  .transform(normalizeTypedEmail)
  .pipe(z.string().min(1, 'required').max(EMAIL_MAX_LENGTH, 'invalidEmail'))
  .transform((email) => email.replace(/\+[\w.+-]*@/, '@'))
  .refine((email) => EMAIL_PATTERN.test(email), 'invalidEmail');

export function getEmailDomain(email: string): string {
  return email.slice(email.indexOf('@') + 1);
}
