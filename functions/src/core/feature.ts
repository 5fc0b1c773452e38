import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import type { MemoryOption } from 'firebase-functions/options';
import type { OperationResult } from '@lichthof/domain/core/results';
import type { Services } from '@lichthof/functions/services/services';
import type { Operation } from './operation';

export type HttpHandler = (services: Services, request: Request, response: Response) => Promise<void> | void;

/** Runs at least once per event and in any order, so `run` must be idempotent. */
export interface DocumentTrigger {
  collection: string;
  /** `written` stands for the other three. */
  event: 'created' | 'updated' | 'deleted' | 'written';
  run(services: Services, documentId: string): Promise<void>;
}

/** Runs at least once per interval, so `run` must be idempotent. */
export interface ScheduledJob {
  schedule: string;
  run(services: Services): Promise<void>;
}

export interface RuntimeOptions {
  memory?: MemoryOption;
  concurrency?: number;
  timeoutSeconds?: number;
  /** Applies the deployment's minimum instance count, which avoids cold starts. */
  isKeptWarm?: boolean;
}

/** For a function that a member waits for in real time, and that many members call at once. */
export const LOW_LATENCY_OPTIONS: RuntimeOptions = { memory: '512MiB', concurrency: 80, isKeptWarm: true };

/** The Cloud Functions of one feature. Each key is a deployed function name. */
export interface Feature {
  operations?: Record<string, Operation<OperationResult>>;
  httpHandlers?: Record<string, HttpHandler>;
  triggers?: Record<string, DocumentTrigger>;
  scheduledJobs?: Record<string, ScheduledJob>;
  runtimeOptions?: Record<string, RuntimeOptions>;
}
