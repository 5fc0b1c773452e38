import { randomUUID } from 'node:crypto';
import { requireOk } from '@lichthof/dev/seed/actors';
import type { Caller } from '@lichthof/functions/core/operation';
import { FEATURES } from '@lichthof/functions/features';
import type { Services } from '@lichthof/functions/services/services';

const OPERATIONS = Object.fromEntries(FEATURES.flatMap(({ operations = {} }) => Object.entries(operations)));

/** Runs the handlers of callable functions by their deployed name. A result other than `ok` throws. */
export function createOperationRunner(services: Services) {
  async function runOperation(caller: Caller, name: string, request: object): Promise<Record<string, unknown>> {
    return { ...(await requireOk(OPERATIONS[name]!(services, caller, request))) };
  }

  /** Runs an operation that takes a new id, and returns that id. */
  async function createItem(caller: Caller, name: string, request: object): Promise<string> {
    const id = randomUUID();
    await runOperation(caller, name, { id, ...request });
    return id;
  }

  return { runOperation, createItem };
}
