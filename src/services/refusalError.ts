import type { OperationResult } from '@lichthof/domain/core/results';

export type Refusal = OperationResult & Record<string, unknown>;

/** An expected refusal. The app translates `refusal.status` and interpolates the other fields. */
export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`The request was refused with status "${refusal.status}".`);
    this.name = 'RefusalError';
  }
}

/** Returns the refusal that `error` carries if its status is that of `Result`. */
export function getRefusal<Result extends OperationResult>(error: unknown, status: Result['status']): Result | null {
  return error instanceof RefusalError && error.refusal.status === status ? (error.refusal as Result) : null;
}
