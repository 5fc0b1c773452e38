import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import type { UploadKind } from '@lichthof/domain/media/media';
import { createDevServices } from '@lichthof/dev/functions/devServices';
import { storeTestMember } from '@lichthof/dev/functions/storeTestMember';
import { ANONYMOUS_CALLER, uploadBytes, type Actor } from '@lichthof/dev/seed/actors';
import { importInstitutions } from '@lichthof/functions/accounts/importInstitutions';
import type { Mail } from '@lichthof/functions/services/mailer';
import type { Services } from '@lichthof/functions/services/services';
import { backendSettings } from '@test/backendSettings';

const INSTITUTIONS = [
  { id: 'tum', name: 'TU München', shortName: 'TUM', city: 'München', state: 'DE-BY', emailDomains: ['tum.de'] },
  { id: 'lmu', name: 'LMU München', shortName: 'LMU', city: 'München', state: 'DE-BY', emailDomains: ['lmu.de'] },
  {
    id: 'fh-aachen',
    name: 'FH Aachen',
    shortName: 'FH Aachen',
    city: 'Aachen',
    state: 'DE-NW',
    emailDomains: ['fh-aachen.de'],
  },
];

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;

/**
 * Returns services on an empty emulator database, with a clock that stands still and a mailer that records.
 * No trigger fires there, so a test calls the trigger's handler itself.
 */
export async function createTestBackend() {
  let nowMs = Date.UTC(2027, 0, 15, 12);
  const sentMails: Mail[] = [];
  const services: Services = {
    ...createDevServices(backendSettings, `demo-${randomUUID().slice(0, 18)}`),
    clock: { getTimeMs: () => nowMs },
    mailer: { send: async (mail) => void sentMails.push(mail) },
  };
  onTestFinished(() => services.firestore.terminate());
  await importInstitutions(services.firestore, INSTITUTIONS);

  return {
    services,
    sentMails,
    advanceTime: (durationMs: number) => void (nowMs += durationMs),
    createMember: async (displayName = 'Lena Hoffmann', domain = 'tum.de'): Promise<Actor> => {
      const email = `${randomUUID()}@${domain}`;
      return {
        ...ANONYMOUS_CALLER,
        userId: await storeTestMember(services, { email, displayName, program: 'Physik' }),
      };
    },
    uploadPhoto: async (actor: Actor, kind: UploadKind) => uploadBytes(services, actor, kind, await createJpeg()),
    /** Returns the stored fields, with timestamps unconverted. */
    readDocument: async (path: string) => (await services.firestore.doc(path).get()).data(),
    readCollection: async (path: string) =>
      (await services.firestore.collection(path).get()).docs.map((document) => document.data()),
  };
}

export function createJpeg(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: '#0A7548' } })
    .jpeg()
    .toBuffer();
}
