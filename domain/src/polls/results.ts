import canonicalize from 'canonicalize';
import type { Attachment } from '@lichthof/domain/media/media';
import type { ClosedPoll } from './polls';

/** The path of the public page that says whether a hash belongs to a closed poll. */
export const RESULT_CHECK_PATH = 'poll-check';

type PollResult = Pick<ClosedPoll, 'id' | 'question' | 'options' | 'counts' | 'totalVotes' | 'closesAtMs'>;

/**
 * Returns the RFC 8785 JSON whose SHA-256 digest is the poll's `resultHash`.
 * Printed documents carry that digest, so the format must never change.
 */
export function getCanonicalResult({ id, question, options, counts, totalVotes, closesAtMs }: PollResult): string {
  const result = { pollId: id, question, options, counts, totalVotes, closesAt: new Date(closesAtMs).toISOString() };
  // canonicalize returns undefined only for an input that has no JSON form.
  return canonicalize(result) as string;
}

export function getResultFile({ resultHash }: ClosedPoll): Pick<Attachment, 'fileName' | 'contentType'> {
  return { fileName: `Lichthof-${resultHash.slice(0, 8)}.pdf`, contentType: 'application/pdf' };
}
