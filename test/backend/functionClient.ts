import type { Auth } from 'firebase-admin/auth';
import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import type { OperationResult } from '@lichthof/domain/core/results';
import type { Caller } from '@lichthof/functions/core/operation';
import { createFunctionServer, getFunctionUrl } from './functionServer';
import { listenOnLoopback } from './loopbackServer';
import { createUnsignedIdToken } from './unsignedIdToken';

export type FunctionClient = Awaited<ReturnType<typeof createFunctionClient>>;

/** Runs built Cloud Functions in this process, so that a test chooses their services and has a database of its own. */
export async function createFunctionClient(functions: Record<string, unknown>, auth: Auth) {
  const projectId = auth.app.options.projectId!;
  const port = await listenOnLoopback(createFunctionServer(functions));

  return {
    callFunction(name: string, { userId, ipAddress }: Caller, data: unknown) {
      const rawRequest = { get: () => ipAddress };
      const request = { data, auth: userId === undefined ? undefined : { uid: userId }, rawRequest };
      return (functions[name] as CallableFunction<unknown, Promise<OperationResult>>).run(
        request as unknown as CallableRequest,
      );
    },
    /** Sends a POST if there is a `body`, and otherwise a GET. `path` starts with the name of the function. */
    async sendRequest(path: string, { userId }: Caller, body?: Buffer) {
      const headers = new Headers({ 'Content-Type': 'application/octet-stream' });
      if (userId !== undefined) {
        // The Auth emulator accepts a token only if its user exists.
        await auth.importUsers([{ uid: userId }]);
        headers.set('Authorization', `Bearer ${createUnsignedIdToken(projectId, userId)}`);
      }
      const init = body ? { method: 'POST', body: new Uint8Array(body) } : { method: 'GET' };
      return fetch(getFunctionUrl(port, projectId, path), { ...init, headers });
    },
  };
}
