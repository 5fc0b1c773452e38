import path from 'node:path';
import {
  onDocumentCreated,
  onDocumentDeleted,
  onDocumentUpdated,
  onDocumentWritten,
  type DocumentOptions,
} from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest, type Request } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '@lichthof/domain/core/appIdentity';
import type { OperationResult } from '@lichthof/domain/core/results';
import type { Services } from '@lichthof/functions/services/services';
import type { DocumentTrigger, Feature, HttpHandler, RuntimeOptions, ScheduledJob } from './feature';
import type { Operation } from './operation';

type NamedFunction = [name: string, cloudFunction: unknown];

/** `minInstances` applies only to the functions that are kept warm. */
export type DeploymentOptions = Pick<GlobalOptions, 'secrets' | 'minInstances'>;

type FunctionOptions = Omit<RuntimeOptions, 'isKeptWarm'> & Pick<GlobalOptions, 'minInstances'>;

type TriggerConstructor = (
  options: DocumentOptions,
  handler: (event: { document: string }) => Promise<void>,
) => unknown;

const TRIGGER_CONSTRUCTORS: Record<DocumentTrigger['event'], TriggerConstructor> = {
  created: onDocumentCreated,
  updated: onDocumentUpdated,
  deleted: onDocumentDeleted,
  written: onDocumentWritten,
};
// Cloud Functions accepts 32 MB, and normalizing that much text would exhaust the memory of an instance.
const CALLABLE_MAX_LENGTH = 1_000_000;
// A run sends the 200 requests of a page at once, which takes about 9 MB.
const BACKGROUND_OPTIONS: RuntimeOptions = { memory: '512MiB', concurrency: 20, timeoutSeconds: 540 };

/** Google's front end appends the peer address to `X-Forwarded-For`; the client controls the earlier entries. */
function getIpAddress(request: Request): string {
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? request.ip ?? '';
}

/** Wraps the handlers of a feature in the Firebase SDK's function types. */
export function createFunctionBuilder(
  createServices: () => Services,
  { secrets = [], minInstances = 0 }: DeploymentOptions,
): { buildFeature: (feature: Feature) => NamedFunction[] } {
  // Each function is a Cloud Run service, and the sum of their maxInstances counts against the regional CPU quota.
  const commonOptions = { region: FUNCTIONS_REGION, secrets, maxInstances: 10 };
  const backgroundOptions = { ...commonOptions, ...BACKGROUND_OPTIONS };
  let services: Services | undefined;
  const getServices = (): Services => (services ??= createServices());

  function buildCallable(operation: Operation<OperationResult>, options: FunctionOptions): unknown {
    return onCall({ ...commonOptions, ...options }, async ({ auth, rawRequest, data }) => {
      if (JSON.stringify(data).length > CALLABLE_MAX_LENGTH) {
        throw new HttpsError('invalid-argument', `The request exceeds ${CALLABLE_MAX_LENGTH} characters.`);
      }
      return operation(getServices(), { userId: auth?.uid, ipAddress: getIpAddress(rawRequest) }, data);
    });
  }

  function buildHttpFunction(handler: HttpHandler, options: FunctionOptions): unknown {
    return onRequest({ ...commonOptions, ...options }, async (request, response) => {
      try {
        await handler(getServices(), request, response);
      } catch (error) {
        if (!(error instanceof HttpsError)) throw error;
        response.status(error.httpErrorCode.status).json({ error: error.message });
      }
    });
  }

  function buildTrigger(trigger: DocumentTrigger, options: FunctionOptions): unknown {
    const document = `${trigger.collection}/{documentId}`;
    return TRIGGER_CONSTRUCTORS[trigger.event]({ ...backgroundOptions, ...options, document, retry: true }, (event) =>
      trigger.run(getServices(), path.basename(event.document)),
    );
  }

  function buildScheduledFunction(job: ScheduledJob, options: FunctionOptions): unknown {
    return onSchedule({ ...backgroundOptions, ...options, schedule: job.schedule }, () => job.run(getServices()));
  }

  function buildFeature(feature: Feature): NamedFunction[] {
    function getOptions(name: string): FunctionOptions {
      const { isKeptWarm, ...options } = feature.runtimeOptions?.[name] ?? {};
      return isKeptWarm ? { ...options, minInstances } : options;
    }

    function buildAll<Definition>(
      definitions: Record<string, Definition> | undefined,
      build: (definition: Definition, options: FunctionOptions) => unknown,
    ): NamedFunction[] {
      return Object.entries(definitions ?? {}).map(([name, definition]) => [name, build(definition, getOptions(name))]);
    }

    return [
      ...buildAll(feature.operations, buildCallable),
      ...buildAll(feature.httpHandlers, buildHttpFunction),
      ...buildAll(feature.triggers, buildTrigger),
      ...buildAll(feature.scheduledJobs, buildScheduledFunction),
    ];
  }

  return { buildFeature };
}
