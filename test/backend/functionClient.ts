import { createServer } from 'node:http';
import express, { type RequestHandler } from 'express';
import type { Auth } from 'firebase-admin/auth';
import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import type { OperationResult } from '@lichthof/domain/core/results';
import type { Caller } from '@lichthof/functions/core/operation';
import { listenOnLoopback, LOOPBACK_HOST } from './loopbackServer';

/** Returns an unsigned ID token, as the Auth emulator issues it. That emulator also requires the user to exist. */
async function createIdToken(auth: Auth, userId: string) {
  await auth.importUsers([{ uid: userId }]);
  const { projectId } = auth.app.options;
  const claims = { sub: userId, aud: projectId, iss: `https://securetoken.google.com/${projectId}` };
  const [header, payload] = [{ alg: 'none' }, claims].map((part) =>
    Buffer.from(JSON.stringify(part)).toString('base64url'),
  );
  return `${header}.${payload}.`;
}

export type FunctionClient = Awaited<ReturnType<typeof createFunctionClient>>;

/** Runs built Cloud Functions in this process, so that a test chooses their services and has a database of its own. */
export async function createFunctionClient(functions: Record<string, unknown>, auth: Auth) {
  const app = express().use(
    express.raw({
      type: '*/*',
      limit: '32mb',
      verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
    }),
  );
  for (const [name, handler] of Object.entries(functions)) app.use(`/${name}`, handler as RequestHandler);
  const port = await listenOnLoopback(createServer(app));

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
      if (userId !== undefined) headers.set('Authorization', `Bearer ${await createIdToken(auth, userId)}`);
      const init = body ? { method: 'POST', body: new Uint8Array(body) } : { method: 'GET' };
      return fetch(`http://${LOOPBACK_HOST}:${port}/${path}`, { ...init, headers });
    },
  };
}
