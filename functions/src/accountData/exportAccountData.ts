import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { HttpsError } from 'firebase-functions/https';
import type { User } from '@lichthof/domain/accounts/users';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import { authenticateRequest, authorizeUser } from '@lichthof/functions/core/access';
import type { HttpHandler } from '@lichthof/functions/core/feature';
import { readRateCounter } from '@lichthof/functions/core/rateCounter';
import type { Services } from '@lichthof/functions/services/services';
import { DATA_MODULES } from './dataModules';

/** Writes one record per line. `toStoredFields` turns each `…AtMs` number into a date, which JSON prints in ISO 8601. */
async function* serializeArray(records: AsyncIterable<object>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const record of records) {
    yield `${separator}\n    ${JSON.stringify(toStoredFields(record))}`;
    separator = ',';
  }
  yield separator === '' ? ']' : '\n  ]';
}

/** Yields the export file in chunks, so memory use does not depend on the size of the account. */
export async function* serializeAccountData({ firestore, clock }: Services, user: User): AsyncGenerator<string> {
  yield `{\n  "exportedAt": ${JSON.stringify(new Date(clock.getTimeMs()))}`;
  for (const [name, readRecords] of DATA_MODULES.flatMap(({ exportSections }) => Object.entries(exportSections))) {
    yield `,\n  "${name}": `;
    yield* serializeArray(readRecords(firestore, user));
  }
  yield '\n}\n';
}

export const exportAccountData: HttpHandler = async (services, request, response) => {
  const user = await authorizeUser(services, await authenticateRequest(services, request), 'account');
  const counter = await readRateCounter(services, 'exports', user.id);
  const refusal = await counter.runWithinLimit(() => {
    response.attachment('lichthof-export.json').set('Cache-Control', 'no-store');
    const chunks = serializeAccountData(services, user);
    // On an error `pipeline` destroys the connection, so the app cannot take a truncated file for a complete one.
    if (!request.acceptsEncodings('gzip')) return pipeline(chunks, response);
    // Cloud Functions limits a streamed response to 10 MB.
    return pipeline(chunks, createGzip(), response.set('Content-Encoding', 'gzip'));
  });
  if (refusal) throw new HttpsError('resource-exhausted', `User ${user.id} exceeded the export rate limit.`);
};
