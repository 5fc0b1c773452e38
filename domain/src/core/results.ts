import { z } from 'zod/v3';

/** The result of a callable function: `ok`, or the code of an expected refusal. */
export interface OperationResult {
  status: string;
}

export interface OkResult {
  status: 'ok';
}

/** The target was deleted, hidden or never existed. */
export interface NotFoundResult {
  status: 'notFound';
}

export interface RateLimitedResult {
  status: 'rateLimited';
  retryAfterMs: number;
}

export interface ServerTimeResult extends OkResult {
  nowMs: number;
}

export const emptyRequestSchema = z.object({}).strict();
