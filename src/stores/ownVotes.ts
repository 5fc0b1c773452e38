import { createPersistedStore, omitKey } from './createPersistedStore';

const MAX_STORED_VOTE_COUNT = 1000;

export interface OwnVote {
  /** Empty for an anonymous vote from another phone. For one from this phone, this is the only record. */
  optionIds: string[];
  /** The server has confirmed a vote of this member. */
  isCounted: boolean;
}

const NO_VOTE: OwnVote = { optionIds: [], isCounted: false };

export const useOwnVotesStore = createPersistedStore<{ votes: Record<string, OwnVote> }>('ownVotes', { votes: {} });

export function useStoredOwnVote(pollId: string): OwnVote {
  return useOwnVotesStore((state) => state.votes[pollId] ?? NO_VOTE);
}

export function getStoredOwnVote(pollId: string): OwnVote {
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
