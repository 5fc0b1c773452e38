import { onCall, onRequest } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '@lichthof/domain/core/appIdentity';
import { parseBackendSettings } from '@lichthof/dev/backendSettings';
import { createFunctions } from '@lichthof/functions/createFunctions';
import { FEATURES } from '@lichthof/functions/features';
import type { Services } from '@lichthof/functions/services/services';
import { createDevServices } from './devServices';
import { storeTestMember, type TestMemberFields } from './storeTestMember';
import { createTestLoginToken } from './testLoginToken';

let services: Services | undefined;

function getServices(): Services {
  return (services ??= createDevServices(parseBackendSettings(process.env.LICHTHOF_BACKEND)));
}

export = {
  ...createFunctions(getServices),

  // The emulator runs no schedules, so the launcher calls this function on an interval.
  runScheduledJobs: onRequest({ region: FUNCTIONS_REGION }, async (_request, response) => {
    const jobs = FEATURES.flatMap((feature) => Object.values(feature.scheduledJobs ?? {}));
    await Promise.all(jobs.map((job) => job.run(getServices())));
    response.sendStatus(204);
  }),

  getTestLoginToken: onCall<{ email: string }>({ region: FUNCTIONS_REGION }, ({ data }) =>
    createTestLoginToken(getServices(), data.email),
  ),

  createTestMember: onCall<TestMemberFields>({ region: FUNCTIONS_REGION }, async ({ data }) => {
    const id = await storeTestMember(getServices(), data);
    return { id, customToken: await getServices().auth.createCustomToken(id) };
  }),
};
