import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod/v3';
import type { User } from '@lichthof/domain/accounts/users';
import type { RateLimitName } from '@lichthof/domain/core/rateLimits';
import type { OperationResult, RateLimitedResult } from '@lichthof/domain/core/results';
import type { Services } from '@lichthof/functions/services/services';
import { authorizeUser, type AccessLevel } from './access';
import { hashSha256 } from './hashing';
import { readRateCounter } from './rateCounter';

export interface Caller {
  userId?: string;
  ipAddress: string;
}

/** A callable function without its transport. Tests and the seed call it directly. */
export type Operation<Result> = (
  services: Services,
  caller: Caller,
  data: unknown,
) => Promise<Result | RateLimitedResult>;

type RequestSchema<Request> = z.ZodType<Request, z.ZodTypeDef, unknown>;

export function parseRequest<Request>(schema: RequestSchema<Request>, data: unknown): Request {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, 10).map(({ path, message }) => ({ field: path.join('.'), message }));
  const summary = issues.map(({ field, message }) => `${field || 'request'}: ${message}`).join('; ');
  throw new HttpsError('invalid-argument', summary, { issues });
}

/** Defines an operation for a signed-in caller. It checks sign-in, account state, schema and rate limit. */
export function defineOperation<Request, Result extends OperationResult>(
  options: { schema: RequestSchema<Request>; rateLimit?: RateLimitName; access?: AccessLevel },
  handle: (services: Services, user: User, request: Request) => Promise<Result>,
): Operation<Result> {
  const { schema, rateLimit = 'general', access = 'member' } = options;
  return async (services, { userId }, data) => {
    if (userId === undefined) throw new HttpsError('unauthenticated', 'The request has no ID token.');
    const [user, counter] = await Promise.all([
      authorizeUser(services, userId, access),
      readRateCounter(services, rateLimit, userId),
    ]);
    const request = parseRequest(schema, data);
    return counter.runWithinLimit(() => handle(services, user, request));
  };
}

/** Defines an operation that needs no sign-in. Its rate limit counts per IP address. */
export function definePublicOperation<Request, Result extends OperationResult>(
  { schema, rateLimit }: { schema: RequestSchema<Request>; rateLimit: RateLimitName },
  handle: (services: Services, request: Request) => Promise<Result>,
): Operation<Result> {
  return async (services, { ipAddress }, data) => {
    const request = parseRequest(schema, data);
    const counter = await readRateCounter(services, rateLimit, hashSha256(ipAddress));
    return counter.runWithinLimit(() => handle(services, request));
  };
}
