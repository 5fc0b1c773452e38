import { z } from 'zod/v3';
import { idSchema } from '@lichthof/domain/core/ids';
import { createLineSchema } from '@lichthof/domain/core/text';
import { encodeValidationError } from '@lichthof/domain/core/validation';
import type { InstitutionSummary } from './institutions';

export const DISPLAY_NAME_MAX_LENGTH = 40;
export const PROGRAM_MAX_LENGTH = 100;
export const SEMESTER_MAX = 20;

const semesterError = encodeValidationError('outOfRange', SEMESTER_MAX);

export const profileRequestSchema = z
  .object({
    displayName: createLineSchema({ min: 2, max: DISPLAY_NAME_MAX_LENGTH }),
    program: createLineSchema({ min: 1, max: PROGRAM_MAX_LENGTH }),
    semester: z.number().int(semesterError).min(1, semesterError).max(SEMESTER_MAX, semesterError).nullish(),
    avatarKey: idSchema.nullish(),
  })
  .strict();
export type ProfileRequest = z.input<typeof profileRequestSchema>;

/** The public fields of a member: the document `profiles/{uid}`, and the copy that content embeds. */
export interface Profile {
  id: string;
  displayName: string;
  program: string;
  semester: number | null;
  avatarKey: string | null;
  institution: InstitutionSummary;
}

/** A moderator's decision that suspends an account. */
export interface Suspension {
  caseId: string;
  explanation: string;
}

/** The document `users/{uid}`. Only its owner reads it, and only the server writes it. */
export interface User extends Profile {
  authUid: string;
  email: string;
  institutionId: string;
  role: 'member' | 'moderator';
  status: 'pending' | 'active' | 'suspended' | 'deleted';
  /** Absent until the first suspension. */
  suspensions?: Suspension[];
  /** Null until profile setup; `displayName` and `program` are empty until then. */
  termsAcceptedAtMs: number | null;
  termsVersion: string | null;
  createdAtMs: number;
}

export function hasCompletedProfile(user: User): boolean {
  return user.termsAcceptedAtMs !== null;
}

export function getPublicProfile({ id, displayName, program, semester, avatarKey, institution }: Profile): Profile {
  return { id, displayName, program, semester, avatarKey, institution };
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

/** Returns the first letters of the first and the last word. */
export function getInitials(displayName: string): string {
  const letters = displayName.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return letters
    .filter((_letter, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}
