import type { GlobalOptions } from 'firebase-functions/options';
import { createFunctionBuilder } from './core/functionBuilder';
import { FEATURES } from './features';
import type { Services } from './services/services';

/** Returns every Cloud Function by its deployed name. `createServices` runs once, at the first invocation. */
export function createFunctions(
  createServices: () => Services,
  secrets: GlobalOptions['secrets'],
): Record<string, unknown> {
  const builder = createFunctionBuilder(createServices, secrets);
  return Object.fromEntries(FEATURES.flatMap(builder.buildFeature));
}
