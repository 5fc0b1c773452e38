import { createServer } from 'node:http';
import express, { type Request, type Response } from 'express';
import { FUNCTIONS_REGION } from '@lichthof/domain/core/appIdentity';

const BODY_MAX_SIZE = '32mb';

type CloudFunction = (requestOrEvent: unknown, response?: Response) => Promise<void>;

/** `path` starts with the name of the function. */
export function getFunctionUrl(port: number, projectId: string, path: string) {
  return `http://127.0.0.1:${port}/${projectId}/${FUNCTIONS_REGION}/${path}`;
}

/**
 * Serves Cloud Functions from one process, as a Cloud Run instance does, under the paths of the Functions emulator.
 * A request of type `application/cloudevents+json` delivers its body to a trigger.
 */
export function createFunctionServer(functions: Record<string, unknown>) {
  const bodyOptions = {
    limit: BODY_MAX_SIZE,
    verify: (request: object, _response: unknown, rawBody: Buffer) => Object.assign(request, { rawBody }),
  };
  const app = express().use(
    express.json({ ...bodyOptions, type: ['json', '+json'] }),
    express.raw({ ...bodyOptions, type: '*/*' }),
  );
  for (const [name, cloudFunction] of Object.entries(functions as Record<string, CloudFunction>)) {
    app.use(`/:projectId/:region/${name}`, async (request: Request, response: Response) => {
      if (!request.is('application/cloudevents+json')) return cloudFunction(request, response);
      await cloudFunction(request.body);
      response.sendStatus(204);
    });
  }
  return createServer(app);
}
