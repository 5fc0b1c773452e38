import { z } from 'zod/v3';
import { toAsciiDigits } from '@lichthof/domain/core/digits';
import { localeSchema } from '@lichthof/domain/core/locale';
import { DAY_MS, MINUTE_MS } from '@lichthof/domain/core/time';
import { emailSchema } from './email';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_LIFETIME_MS = 30 * MINUTE_MS;
export const RESEND_DELAY_MS = MINUTE_MS;
export const MAX_WRONG_CODE_COUNT = 5;
export const SIGN_IN_PATH = 'sign-in';
const MAX_MAILS_PER_DAY = 10;

export const signupRequestSchema = z.object({ email: emailSchema, locale: localeSchema }).strict();
export type SignupRequest = z.input<typeof signupRequestSchema>;
export type SignupResult = { status: 'ok' | 'unsupported' | 'mailFailed' };

/** Removes the spaces and separators of a code that was typed or pasted in groups. */
export function normalizeSignInCode(text: string): string {
  return toAsciiDigits(text).replace(/\D/g, '');
}

const codeSchema = z.string().max(100).transform(normalizeSignInCode).pipe(z.string().length(SIGN_IN_CODE_LENGTH));

export const verificationRequestSchema = z.union([
  z.object({ token: z.string().min(1).max(200) }).strict(),
  z.object({ email: emailSchema, code: codeSchema }).strict(),
]);
export type VerificationRequest = z.input<typeof verificationRequestSchema>;
export type VerificationRefusal = { status: 'invalid' | 'expired' | 'tooManyAttempts' | 'addressSuspended' };
export type VerificationResult = { status: 'ok'; customToken: string } | VerificationRefusal;

/** The hashed link token (`id`) and code of one sign-in mail. */
export interface SignInChallenge {
  id: string;
  addressId: string;
  codeHash: string;
  wrongCodeCount: number;
  expiresAtMs: number;
}

export function getRecentSendTimesMs(sendTimesMs: number[], nowMs: number): number[] {
  return sendTimesMs.filter((sentAtMs) => nowMs - sentAtMs < DAY_MS);
}

/** Returns the time until an address may receive another mail, or 0. `sendTimesMs` is in ascending order. */
export function getResendDelayMs(sendTimesMs: number[], nowMs: number): number {
  const lastSentAtMs = sendTimesMs.at(-1) ?? -Infinity;
  const oldestCountedSentAtMs = sendTimesMs.at(-MAX_MAILS_PER_DAY) ?? -Infinity;
  return Math.max(0, lastSentAtMs + RESEND_DELAY_MS - nowMs, oldestCountedSentAtMs + DAY_MS - nowMs);
}

export function evaluateToken(challenge: SignInChallenge, nowMs: number): { status: 'ok' | 'expired' } {
  return { status: nowMs < challenge.expiresAtMs ? 'ok' : 'expired' };
}

/** Checks a code against every mail of one address, because university servers may deliver an earlier mail late. */
export function evaluateCode(
  challenges: SignInChallenge[],
  codeHash: string,
  nowMs: number,
): { status: 'ok' } | VerificationRefusal {
  const unexpired = challenges.filter((challenge) => nowMs < challenge.expiresAtMs);
  const usable = unexpired.filter((challenge) => challenge.wrongCodeCount < MAX_WRONG_CODE_COUNT);
  if (challenges.length === 0) return { status: 'invalid' };
  if (unexpired.length === 0) return { status: 'expired' };
  if (usable.some((challenge) => challenge.codeHash === codeHash)) return { status: 'ok' };
  const hasAttemptsLeft = usable.some((challenge) => challenge.wrongCodeCount + 1 < MAX_WRONG_CODE_COUNT);
  return { status: hasAttemptsLeft ? 'invalid' : 'tooManyAttempts' };
}
