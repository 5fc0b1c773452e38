import { hashKey, useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { Deadline } from '@lichthof/domain/core/deadline';
import type { Poll, PollFields } from '@lichthof/domain/polls/polls';
import { getOwnPollsQuery, getVisiblePollsQuery } from '@lichthof/domain/polls/queries';
import { deleteContent } from '@/api/content';
import type { LivePages } from '@/api/pageListener';
import { createPoll, updatePoll } from '@/api/polls';
import { useAccount } from '@/queries/accounts/session';
import type { ListState } from '@/queries/core/listState';
import { useLiveList } from '@/queries/core/useLiveList';
import { useLiveDocument } from '@/queries/core/useLiveQuery';
import { useServices } from '@/services/services';
import { useBlockedUserIds } from '@/stores/blocks';

export type PollScope = Poll['state'] | 'mine';

export const pollKeys = {
  getListsKey: () => ['polls', 'list'] as const,
  getListKey: (scope: PollScope) => ['polls', 'list', scope] as const,
  getDetailKey: (pollId: string) => ['polls', 'detail', pollId] as const,
  getTallyKey: (pollId: string, version: number | undefined) => ['polls', 'tally', pollId, version] as const,
  getClosingKey: (pollId: string) => ['polls', 'closing', pollId] as const,
  getOwnVoteKey: (pollId: string) => ['polls', 'ownVote', pollId] as const,
  getOptionVotesKey: (pollId: string, optionId: string) => ['polls', 'votes', pollId, optionId] as const,
};

const getCreatorId = (poll: Poll): string | null => poll.creatorId;

/** The list is live, so that a poll appears for a whole lecture hall at once. Votes do not change its documents. */
export function usePolls(scope: PollScope): ListState<Poll> {
  const { id, institutionId } = useAccount();
  const spec = scope === 'mine' ? getOwnPollsQuery(id) : getVisiblePollsQuery(institutionId, scope);
  return useLiveList({ queryKey: pollKeys.getListKey(scope), spec, getOwnerId: getCreatorId });
}

function findListedPoll(queryClient: QueryClient, pollId: string): Poll | undefined {
  return queryClient
    .getQueriesData<LivePages<Poll>>({ queryKey: pollKeys.getListsKey() })
    .flatMap(([, pages]) => pages?.items ?? [])
    .find((poll) => poll.id === pollId);
}

export function usePoll(pollId: string): Poll | null | undefined {
  const queryClient = useQueryClient();
  const blockedUserIds = useBlockedUserIds();
  const poll = useLiveDocument<Poll>(`polls/${pollId}`, {
    queryKey: pollKeys.getDetailKey(pollId),
    getPlaceholder: () => findListedPoll(queryClient, pollId),
  });
  return poll?.creatorId && blockedUserIds.includes(poll.creatorId) ? null : poll;
}

interface PollAttempt {
  id: string;
  contentHash: string;
  /** The ids of earlier attempts with other content, which the server may have stored. */
  replacedIds: string[];
}

/** Unchanged content keeps its id. Changed content needs a new one, because a poll's anonymity and audience are final. */
function getNextAttempt(previous: PollAttempt | null, contentHash: string): PollAttempt {
  if (!previous) return { id: randomUUID(), contentHash, replacedIds: [] };
  if (previous.contentHash === contentHash) return previous;
  return { id: randomUUID(), contentHash, replacedIds: [...previous.replacedIds, previous.id] };
}

/** Resolves to the id of the poll. A retry after a lost response leaves one poll, with the latest content. */
export function useCreatePoll(): UseMutationResult<string, Error, { fields: PollFields; deadline: Deadline }> {
  const { backend } = useServices();
  const lastAttempt = useRef<PollAttempt>(null);
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn({ fields: { closesAtMs, ...content }, deadline }) {
      // A preset duration gives each attempt another closesAtMs, so the hash covers the deadline instead.
      const attempt = getNextAttempt(lastAttempt.current, hashKey([content, deadline]));
      lastAttempt.current = attempt;
      for (const targetId of attempt.replacedIds) await deleteContent(backend, { targetType: 'poll', targetId });
      await createPoll(backend, { ...content, closesAtMs, id: attempt.id });
      return attempt.id;
    },
  });
}

export function useUpdatePoll(pollId: string): UseMutationResult<void, Error, PollFields> {
  const { backend } = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: ({ question, options, closesAtMs }) => updatePoll(backend, { pollId, question, options, closesAtMs }),
  });
}

export function useDeletePoll(pollId: string): UseMutationResult<void, Error, void> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteContent(backend, { targetType: 'poll', targetId: pollId }),
    onSuccess() {
      queryClient.setQueryData(pollKeys.getDetailKey(pollId), null);
      queryClient.setQueriesData<LivePages<Poll>>(
        { queryKey: pollKeys.getListsKey() },
        (pages) => pages && { ...pages, items: pages.items.filter((poll) => poll.id !== pollId) },
      );
    },
  });
}
