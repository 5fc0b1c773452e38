import { z } from 'zod/v3';

const EMAIL_MAX_LENGTH = 254;
const EMAIL_PATTERN = /^[a-z0-9_'-]+(\.[a-z0-9_'-]+)*@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z]{2,}$/;

/** Trims and lower-cases an address and drops its `+tag`, so that one mailbox has one account. */
export const emailSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .max(EMAIL_MAX_LENGTH, 'invalidEmail')
  .toLowerCase()
  .transform((email) => email.replace(/\+[\w.+-]*@/, '@'))
  .refine((email) => EMAIL_PATTERN.test(email), 'invalidEmail');

export function getEmailDomain(email: string): string {
  return email.slice(email.indexOf('@') + 1);
}
