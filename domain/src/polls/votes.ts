import { z } from 'zod/v3';
import type { Profile } from '@lichthof/domain/accounts/users';
import { idSchema } from '@lichthof/domain/core/ids';
import type { NotFoundResult, OkResult } from '@lichthof/domain/core/results';
import { encodeValidationError, hasNoDuplicates } from '@lichthof/domain/core/validation';
import { isAcceptingVotes, OPTION_MAX_COUNT, optionIdSchema, type Poll } from './polls';

export const castVoteRequestSchema = z
  .object({
    pollId: idSchema,
    optionIds: z
      .array(optionIdSchema)
      .min(1, 'emptyVote')
      .max(OPTION_MAX_COUNT, encodeValidationError('tooManyItems', OPTION_MAX_COUNT))
      .refine(hasNoDuplicates, 'duplicateOption'),
    /** The version of the poll that the voter saw. Defaults to the current one. */
    version: z.number().int().optional(),
  })
  .strict();
export type CastVoteRequest = z.input<typeof castVoteRequestSchema>;

type VoteEvaluation = OkResult | { status: 'pollClosed' | 'pollChanged' | 'unknownOption' | 'singleChoiceOnly' };
export type CastVoteResult = VoteEvaluation | NotFoundResult | { status: 'alreadyVoted' };

/** Records that a member voted, and nothing about the choice. */
interface AnonymousVote {
  id: string;
  pollId: string;
  userId: string;
  createdAtMs: number;
}

export interface NamedVote extends AnonymousVote {
  optionIds: string[];
  voter: Profile;
}

export type Vote = AnonymousVote | NamedVote;

export function getVoteId(pollId: string, userId: string): string {
  return `${pollId}_${userId}`;
}

export function evaluateVote(
  poll: Pick<Poll, 'state' | 'closesAtMs' | 'version' | 'options' | 'multi'>,
  { optionIds, version = poll.version }: Omit<CastVoteRequest, 'pollId'>,
  nowMs: number,
): VoteEvaluation {
  if (!isAcceptingVotes(poll, nowMs)) return { status: 'pollClosed' };
  if (version !== poll.version) return { status: 'pollChanged' };
  if (!optionIds.every((id) => poll.options.some((option) => option.id === id))) return { status: 'unknownOption' };
  if (!poll.multi && optionIds.length > 1) return { status: 'singleChoiceOnly' };
  return { status: 'ok' };
}
