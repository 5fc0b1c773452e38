import { FunctionsError, httpsCallable } from 'firebase/functions';
import type { OkResult, OperationResult } from '@lichthof/domain/core/results';
import type { Backend } from '@/services/backend';
import { RefusalError } from '@/services/refusalError';

const CALL_TIMEOUT_MS = 30_000;

/** Calls a function and resolves to its `ok` result. Any other status rejects with a `RefusalError`. */
export async function callFunction<Result extends OperationResult = OkResult>(
  { auth, functions }: Backend,
  name: string,
  request: object,
): Promise<Result & OkResult> {
  await auth.authStateReady();
  const callable = httpsCallable<object, Result>(functions, name, { timeout: CALL_TIMEOUT_MS });
  const { data } = await callable(request).catch((error: unknown) => {
    throw convertFunctionsError(error);
  });
  if (data.status !== 'ok') throw new RefusalError(data as Result & Record<string, unknown>);
  return { ...data, status: 'ok' };
}

/** Converts the errors that a retry cannot fix to refusals. Every other error is transient. */
function convertFunctionsError(error: unknown): unknown {
  if (!(error instanceof FunctionsError)) return error;
  switch (error.code) {
    case 'functions/permission-denied':
      return new RefusalError({ status: 'forbidden' });
    case 'functions/invalid-argument':
    case 'functions/already-exists':
    case 'functions/failed-precondition':
      return new RefusalError({ status: 'invalidRequest' });
    default:
      return error;
  }
}
