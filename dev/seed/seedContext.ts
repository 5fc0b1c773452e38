import { MINUTE_MS } from '@lichthof/domain/core/time';
import type { TestLoginName } from '@lichthof/dev/testLogins';
import type { Services } from '@lichthof/functions/services/services';
import type { Actor } from './actors';

export const DAY_MINUTES = 24 * 60;

export interface SeedContext {
  services: Services;
  members: Record<TestLoginName, Actor>;
}

/** Returns `services` with a clock that runs `ageMinutes` behind. */
export function backdateServices(services: Services, ageMinutes: number): Services {
  return { ...services, clock: { getTimeMs: () => Date.now() - ageMinutes * MINUTE_MS } };
}
