/** One Firestore document sustains a limited write rate, so the votes of an open poll spread over this many. */
export const TALLY_SHARD_COUNT = 8;

export interface Tally {
  /** Maps every option id to its number of votes, zeros included. */
  counts: Record<string, number>;
  /** The number of voters. In a multiple-choice poll it can be less than the sum of `counts`. */
  totalVotes: number;
}

export interface OptionResult {
  id: string;
  label: string;
  count: number;
  /** The share of voters who chose the option, rounded to an integer. */
  percentage: number;
  isLeading: boolean;
}

export function getTalliesPath(pollId: string): string {
  return `polls/${pollId}/tallies`;
}

/** Sums `shards` for each of `options`. Without shards it returns a tally of zeros. */
export function sumTallies(options: { id: string }[], shards: Tally[]): Tally {
  const sumShards = (getValue: (shard: Tally) => number): number =>
    shards.reduce((sum, shard) => sum + getValue(shard), 0);
  return {
    counts: Object.fromEntries(options.map(({ id }) => [id, sumShards((shard) => shard.counts[id] ?? 0)])),
    totalVotes: sumShards((shard) => shard.totalVotes),
  };
}

export function getOptionResults(
  options: { id: string; label: string }[],
  { counts, totalVotes }: Tally,
): OptionResult[] {
  const highestCount = Math.max(...Object.values(counts));
  return options.map(({ id, label }) => {
    const count = counts[id] ?? 0;
    const percentage = totalVotes === 0 ? 0 : Math.round((100 * count) / totalVotes);
    return { id, label, count, percentage, isLeading: count > 0 && count === highestCount };
  });
}
