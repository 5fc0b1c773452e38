/** A deadline as a form holds it. A preset stays a duration until it is submitted, so a draft does not expire. */
export type Deadline = { durationMs: number } | { atMs: number };

export function getDeadlineMs(deadline: Deadline, nowMs: number): number {
  return 'atMs' in deadline ? deadline.atMs : nowMs + deadline.durationMs;
}
