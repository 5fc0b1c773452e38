import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isAcceptingVotes, type Poll } from '@lichthof/domain/polls/polls';
import { getOptionVotesQuery } from '@lichthof/domain/polls/queries';
import { getVoteId, type CastVoteRequest, type NamedVote, type Vote } from '@lichthof/domain/polls/votes';
import { castVote } from '@/api/polls';
import { useAccount } from '@/queries/accounts/session';
import type { ListState } from '@/queries/core/listState';
import { useServerTimeValue } from '@/queries/core/serverClock';
import { useLiveList } from '@/queries/core/useLiveList';
import { useLiveDocument } from '@/queries/core/useLiveQuery';
import { playHaptic } from '@/services/haptics';
import { RefusalError } from '@/services/refusalError';
import { useServices } from '@/services/services';
import { recordVoteAttempt, updateStoredOwnVote, useStoredOwnVote, type OwnVote } from '@/stores/ownVotes';
import { pollKeys } from './polls';

const getVoterId = (vote: NamedVote): string => vote.userId;

/** Turns false at the closing time by the server's clock, before the poll document changes. */
export function useIsAcceptingVotes(poll: Poll): boolean {
  return useServerTimeValue((nowMs) => isAcceptingVotes(poll, nowMs));
}

/** Returns the member's counted vote, or null. The listener adds one from another phone or with a lost response. */
export function useOwnVote(pollId: string): OwnVote | null {
  const storedVote = useStoredOwnVote(pollId);
  useLiveDocument<Vote>(`votes/${getVoteId(pollId, useAccount().id)}`, {
    queryKey: pollKeys.getOwnVoteKey(pollId),
    onValue(vote) {
      if (vote)
        updateStoredOwnVote(pollId, { isCounted: true, ...('optionIds' in vote && { optionIds: vote.optionIds }) });
    },
  });
  return storedVote.isCounted ? storedVote : null;
}

export function useCastVote(): UseMutationResult<void, Error, CastVoteRequest> {
  const { backend } = useServices();
  return useMutation({
    async mutationFn(request) {
      const { pollId, optionIds } = request;
      const revertAttempt = recordVoteAttempt(pollId, optionIds);
      try {
        await castVote(backend, request);
      } catch (error) {
        if (error instanceof RefusalError) revertAttempt();
        throw error;
      }
    },
    onSuccess(_result, { pollId, optionIds }) {
      updateStoredOwnVote(pollId, { optionIds, isCounted: true });
      playHaptic('success');
    },
  });
}

/** Lists who chose `optionId`. The rules refuse this query for an anonymous poll. */
export function useOptionVotes(pollId: string, optionId: string): ListState<NamedVote> {
  return useLiveList({
    queryKey: pollKeys.getOptionVotesKey(pollId, optionId),
    spec: getOptionVotesQuery(pollId, optionId),
    getOwnerId: getVoterId,
  });
}
