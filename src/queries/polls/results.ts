import { useMutation } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { ClosedPoll, Poll } from '@lichthof/domain/polls/polls';
import { getTalliesQuery } from '@lichthof/domain/polls/queries';
import { getCanonicalResult } from '@lichthof/domain/polls/results';
import { sumTallies, TALLY_SHARD_COUNT, type Tally } from '@lichthof/domain/polls/tallies';
import { listenToItems } from '@/api/firestore';
import { closePoll } from '@/api/polls';
import { useDueRequest } from '@/queries/core/useDueRequest';
import { useLiveQuery } from '@/queries/core/useLiveQuery';
import { playHaptic } from '@/services/haptics';
import { useServices } from '@/services/services';
import { pollKeys } from './polls';

/** Sums the shards while `poll` is open. Returns undefined until they arrive, and once the poll holds the result. */
export function useLiveTally(pollId: string, poll: Poll | null | undefined): Tally | undefined {
  const { backend } = useServices();
  return useLiveQuery<Tally>({
    queryKey: pollKeys.getTallyKey(pollId, poll?.version),
    isEnabled: poll?.state === 'open',
    listen(observer) {
      function emitSum(shards: Tally[]): void {
        // Closing deletes the shards, and that snapshot can arrive before the closed poll does.
        if (poll && shards.length > 0) observer.onValue(sumTallies(poll.options, shards));
      }
      return listenToItems(
        backend,
        getTalliesQuery(pollId),
        { maxCount: TALLY_SHARD_COUNT },
        { ...observer, onValue: emitSum },
      );
    },
  });
}

export function useClosePollWhenDue(pollId: string, isDue: boolean): void {
  const { backend } = useServices();
  useDueRequest(pollKeys.getClosingKey(pollId), isDue, () => closePoll(backend, pollId));
}

/** Recomputes the hash on the phone from the fields of `poll`. `isMatch` is undefined until that has run for them. */
export function useResultVerification(poll: ClosedPoll): { isMatch: boolean | undefined; verifyResult: () => void } {
  const canonicalJson = getCanonicalResult(poll);
  const {
    mutate,
    data: computedHash,
    variables: hashedJson,
  } = useMutation({
    mutationFn: (json: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, json),
    onSuccess: (hash) => playHaptic(hash === poll.resultHash ? 'success' : 'error'),
  });
  const isCurrent = computedHash !== undefined && hashedJson === canonicalJson;
  return {
    isMatch: isCurrent ? computedHash === poll.resultHash : undefined,
    verifyResult: () => mutate(canonicalJson),
  };
}
