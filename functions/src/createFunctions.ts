import { createFunctionBuilder, type DeploymentOptions } from './core/functionBuilder';
import { FEATURES } from './features';
import type { Services } from './services/services';

/** Returns every Cloud Function by its deployed name. `createServices` runs once, at the first invocation. */
export function createFunctions(
  createServices: () => Services,
  options: DeploymentOptions = {},
): Record<string, unknown> {
  const builder = createFunctionBuilder(createServices, options);
  return Object.fromEntries(FEATURES.flatMap(builder.buildFeature));
}
