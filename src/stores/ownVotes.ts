import { shallow } from 'zustand/shallow';
import { createPersistedStore, omitKey } from './createPersistedStore';

const MAX_STORED_VOTE_COUNT = 1000;

export interface OwnVote {
  /** Empty for an anonymous vote from another phone. For one from this phone, this is the only record. */
  optionIds: string[];
  /** The server has confirmed a vote of this member. */
  isCounted: boolean;
  /** Requests with different choices went unanswered, so it is unknown which one the server counted. */
  hasConflictingAttempts?: boolean;
}

const NO_VOTE: OwnVote = { optionIds: [], isCounted: false };

export const useOwnVotesStore = createPersistedStore<{ votes: Record<string, OwnVote> }>('ownVotes', { votes: {} });

export function useStoredOwnVote(pollId: string): OwnVote {
  return useOwnVotesStore((state) => state.votes[pollId] ?? NO_VOTE);
}

function getStoredOwnVote(pollId: string): OwnVote {
  return useOwnVotesStore.getState().votes[pollId] ?? NO_VOTE;
}

/** Changes the vote for `pollId`, and evicts the least recently changed vote once the store is full. */
export function updateStoredOwnVote(pollId: string, changes: Partial<OwnVote>): void {
  const vote = { ...getStoredOwnVote(pollId), ...changes };
  useOwnVotesStore.setState(({ votes }) => {
    const entries = Object.entries({ ...omitKey(votes, pollId), [pollId]: vote });
    return { votes: Object.fromEntries(entries.slice(-MAX_STORED_VOTE_COUNT)) };
  });
}

/**
 * Stores a choice before it is sent, so that an anonymous one is still known if the response is lost.
 * Returns a function that reverts this after a refusal.
 */
export function recordVoteAttempt(pollId: string, optionIds: string[]): () => void {
  const previous = getStoredOwnVote(pollId);
  const isOtherChoice =
    previous.optionIds.length > 0 && !shallow([...previous.optionIds].sort(), [...optionIds].sort());
  const hasConflictingAttempts = previous.hasConflictingAttempts || isOtherChoice;
  updateStoredOwnVote(pollId, { optionIds: hasConflictingAttempts ? [] : optionIds, hasConflictingAttempts });
  return () =>
    updateStoredOwnVote(pollId, {
      optionIds: previous.optionIds,
      hasConflictingAttempts: previous.hasConflictingAttempts,
    });
}
