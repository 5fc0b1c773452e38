import { z } from 'zod/v3';
import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import type { Profile } from '@lichthof/domain/accounts/users';
import { idSchema, newIdSchema } from '@lichthof/domain/core/ids';
import type { NotFoundResult, OkResult } from '@lichthof/domain/core/results';
import { createLineSchema, createTextSchema } from '@lichthof/domain/core/text';
import { DAY_MS } from '@lichthof/domain/core/time';
import { encodeValidationError } from '@lichthof/domain/core/validation';
import type { Tally } from './tallies';

export const QUESTION_MAX_LENGTH = 200;
export const OPTION_MAX_LENGTH = 100;
export const OPTION_MIN_COUNT = 2;
export const OPTION_MAX_COUNT = 10;
export const POLL_MAX_DURATION_MS = 365 * DAY_MS;
const OPTION_ID_MAX_LENGTH = 64;
const ALL_MEMBERS_AUDIENCE = 'all';

export const optionIdSchema = idSchema.max(OPTION_ID_MAX_LENGTH);

const optionSchema = z
  .object({ id: optionIdSchema, label: createLineSchema({ min: 1, max: OPTION_MAX_LENGTH }) })
  .strict();
export type PollOption = z.infer<typeof optionSchema>;

function reportDuplicateOptions(options: PollOption[], context: z.RefinementCtx): void {
  for (const field of ['id', 'label'] as const) {
    const seenValues = new Set<string>();
    for (const [index, option] of options.entries()) {
      const value = field === 'label' ? option.label.toLowerCase() : option.id;
      if (seenValues.has(value)) context.addIssue({ code: 'custom', path: [index, field], message: 'duplicateOption' });
      seenValues.add(value);
    }
  }
}

/** The fields that the creator can edit until the first vote. */
const pollContentSchema = z.object({
  question: createTextSchema({ min: 1, max: QUESTION_MAX_LENGTH }),
  options: z
    .array(optionSchema)
    .min(OPTION_MIN_COUNT, encodeValidationError('tooFewOptions', OPTION_MIN_COUNT))
    .max(OPTION_MAX_COUNT, encodeValidationError('tooManyItems', OPTION_MAX_COUNT))
    .superRefine(reportDuplicateOptions),
  closesAtMs: z.number().int(),
});

export const pollFieldsSchema = pollContentSchema.extend({
  multi: z.boolean(),
  anonymous: z.boolean(),
  visibility: z.enum(['institution', 'all']),
});
export type PollFields = z.infer<typeof pollFieldsSchema>;

export type ClosingTimeResult = OkResult | { status: 'closingTimeInPast' | 'closingTimeTooLate' };

export const createPollRequestSchema = pollFieldsSchema.extend({ id: newIdSchema }).strict();
export type CreatePollRequest = z.input<typeof createPollRequestSchema>;

export const updatePollRequestSchema = pollContentSchema.extend({ pollId: idSchema }).strict();
export type UpdatePollRequest = z.input<typeof updatePollRequestSchema>;
export type UpdatePollResult = ClosingTimeResult | NotFoundResult | { status: 'pollClosed' | 'pollHasVotes' };

export const closePollRequestSchema = z.object({ pollId: idSchema }).strict();
export type ClosePollResult = OkResult | NotFoundResult | { status: 'notDue' };

interface PollBase extends PollFields {
  id: string;
  /** Null after the creator's account was deleted. */
  creatorId: string | null;
  creator: Profile | null;
  institutionId: string;
  institution: InstitutionSummary;
  /** `all` or an institution id. One `in` filter on it selects the polls that a member may read. */
  audience: string;
  /** Increases with every edit. */
  version: number;
  hidden: boolean;
  createdAtMs: number;
  editedAtMs: number | null;
}

/** A poll stays in this state for up to a minute after `closesAtMs`; `isAcceptingVotes` checks both. */
export interface OpenPoll extends PollBase {
  state: 'open';
  resultHash: null;
  pdfKey: null;
}

export interface ClosedPoll extends PollBase, Tally {
  state: 'closed';
  resultHash: string;
  pdfKey: string | null;
  isPdfPending: boolean;
}

export type Poll = OpenPoll | ClosedPoll;

export function getAudience(visibility: PollFields['visibility'], institutionId: string): string {
  return visibility === 'all' ? ALL_MEMBERS_AUDIENCE : institutionId;
}

/** Returns the audiences that include the members of `institutionId`. */
export function getMemberAudiences(institutionId: string): string[] {
  return [ALL_MEMBERS_AUDIENCE, institutionId];
}

export function isInAudience(poll: Pick<Poll, 'audience'>, institutionId: string): boolean {
  return getMemberAudiences(institutionId).includes(poll.audience);
}

export function isAcceptingVotes(poll: Pick<Poll, 'state' | 'closesAtMs'>, nowMs: number): boolean {
  return poll.state === 'open' && nowMs < poll.closesAtMs;
}

export function evaluateClosingTime(closesAtMs: number, nowMs: number): ClosingTimeResult {
  if (closesAtMs <= nowMs) return { status: 'closingTimeInPast' };
  if (closesAtMs > nowMs + POLL_MAX_DURATION_MS) return { status: 'closingTimeTooLate' };
  return { status: 'ok' };
}
