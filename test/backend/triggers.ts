import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { DocumentData } from 'firebase-admin/firestore';
import type { DocumentTrigger } from '@lichthof/functions/core/feature';
import { FEATURES } from '@lichthof/functions/features';
import type { Services } from '@lichthof/functions/services/services';
import { readChildDocuments } from './storedData';

export interface TriggerEvent {
  name: string;
  trigger: DocumentTrigger;
  documentId: string;
}

export const TRIGGERS = Object.fromEntries(FEATURES.flatMap(({ triggers = {} }) => Object.entries(triggers)));

function getEventType(before: DocumentData | undefined, after: DocumentData | undefined) {
  if (!before) return 'created';
  if (!after) return 'deleted';
  return isDeepStrictEqual(before, after) ? null : 'updated';
}

/** Runs `action`, then the triggers that its writes would fire in a deployed project, until no document changes. */
export async function runWithTriggers<Result>(
  services: Services,
  action: () => Promise<Result>,
  deliverEvent = ({ trigger, documentId }: TriggerEvent): Promise<unknown> => trigger.run(services, documentId),
): Promise<Result> {
  const before = await readChildDocuments(services.firestore);
  const result = await action();
  const after = await readChildDocuments(services.firestore);
  const events = [...new Set([...before.keys(), ...after.keys()])].flatMap((documentPath) => {
    const eventType = getEventType(before.get(documentPath), after.get(documentPath));
    if (eventType === null) return [];
    const triggers = Object.entries(TRIGGERS).filter(
      ([, trigger]) =>
        trigger.collection === path.dirname(documentPath) && [eventType, 'written'].includes(trigger.event),
    );
    return triggers.map(([name, trigger]) => ({ name, trigger, documentId: path.basename(documentPath) }));
  });
  async function deliverEvents() {
    for (const event of events) await deliverEvent(event);
  }
  if (events.length > 0) await runWithTriggers(services, deliverEvents, deliverEvent);
  return result;
}
