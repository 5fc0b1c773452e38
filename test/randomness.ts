import { assert, type IRawProperty } from 'fast-check';

/** Seeds the property-based tests and the fault proxies. */
export const TEST_SEED = Number(process.env.LICHTHOF_TEST_SEED ?? 1);
const PROPERTY_RUN_COUNT = Number(process.env.LICHTHOF_PROPERTY_RUN_COUNT ?? 200);

/** Checks `property` with the shared seed. Returns a promise for an asynchronous property. */
export function assertProperty<Values, IsAsync extends boolean>(property: IRawProperty<Values, IsAsync>) {
  const result = assert(property, { seed: TEST_SEED, numRuns: PROPERTY_RUN_COUNT });
  return result as IsAsync extends true ? Promise<void> : void;
}
