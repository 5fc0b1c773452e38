import type { QuerySpec } from '@lichthof/domain/core/querySpec';
import { RATE_LIMITS, type RateLimitName } from '@lichthof/domain/core/rateLimits';
import { fetchItems } from '@/api/firestore';
import { writeStoredFields, type TestMember } from '@test/http/httpClient';
import { proxies, startHeadlessApp } from './headlessApp';

/** Starts the counters of the current and the next windows far below zero. */
export async function liftRateLimit(member: TestMember, name: RateLimitName) {
  const { windowMs } = RATE_LIMITS[name];
  const windowIndex = Math.floor(Date.now() / windowMs);
  for (const offset of [1, 2, 3, 4, 5, 6]) {
    await writeStoredFields(`rateCounters/${member.id}_${name}_${(windowIndex + offset) * windowMs}`, {
      count: -10_000,
    });
  }
}

/** Ends the Firestore faults, restarts the app as `member`, and returns the result of each query. */
export async function fetchStoredItems<Item>(member: TestMember, ...specs: QuerySpec[]) {
  proxies.firestore.setFaultRate(0);
  const { services } = await startHeadlessApp(member);
  return Promise.all(specs.map((spec) => fetchItems<Item>(services.backend, spec, { maxCount: 1000 })));
}
