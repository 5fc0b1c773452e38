import { FunctionsError, httpsCallable } from 'firebase/functions';
import type { OkResult, OperationResult } from '@lichthof/domain/core/results';
import type { Backend } from '@/services/backend';
import { RefusalError } from '@/services/refusalError';
import { UnconfirmedError } from '@/services/unconfirmedError';

const CALL_TIMEOUT_MS = 30_000;

/** The errors that a retry cannot fix. Every other error is transient. */
const REFUSAL_STATUS_BY_ERROR_CODE: Record<string, string> = {
  'functions/permission-denied': 'forbidden',
  'functions/invalid-argument': 'invalidRequest',
  'functions/already-exists': 'invalidRequest',
  'functions/failed-precondition': 'invalidRequest',
};

async function sendRequest<Result>({ auth, functions }: Backend, name: string, request: object): Promise<Result> {
  const callable = httpsCallable<unknown, Result>(functions, name, { timeout: CALL_TIMEOUT_MS });
  // The SDK would send an undefined field as null, which the schema of an optional field refuses.
  const data: unknown = JSON.parse(JSON.stringify(request));
  await auth.authStateReady();
  const user = auth.currentUser;
  try {
    return (await callable(data)).data;
  } catch (error) {
    const isTokenRejected = error instanceof FunctionsError && error.code === 'functions/unauthenticated';
    if (!isTokenRejected || !user) throw error;
    // The SDK judges expiry by the phone's clock and does not renew a rejected token. Renewing a revoked one signs out.
    await user.getIdToken(true);
    if (auth.currentUser !== user) throw error;
    return (await callable(data)).data;
  }
}

/** Calls a function and resolves to its `ok` result. Any other status rejects with a `RefusalError`. */
export async function callFunction<Result extends OperationResult = OkResult>(
  backend: Backend,
  name: string,
  request: object,
): Promise<Result & OkResult> {
  const result = await sendRequest<Result>(backend, name, request).catch((error: unknown) => {
    const status = error instanceof FunctionsError ? REFUSAL_STATUS_BY_ERROR_CODE[error.code] : undefined;
    throw status ? new RefusalError({ status }) : error;
  });
  if (result.status !== 'ok') throw new RefusalError(result as Result & Record<string, unknown>);
  return { ...result, status: 'ok' };
}

/** Like `callFunction`, for a write that is safe to repeat. Without a result, it rejects with an `UnconfirmedError`. */
export function callIdempotentFunction<Result extends OperationResult = OkResult>(
  backend: Backend,
  name: string,
  request: object,
): Promise<Result & OkResult> {
  return callFunction<Result>(backend, name, request).catch((error: unknown) => {
    throw error instanceof RefusalError ? error : new UnconfirmedError(name, error);
  });
}
