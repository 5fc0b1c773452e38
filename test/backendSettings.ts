import { parseBackendSettings } from '@lichthof/dev/backendSettings';

/** The backend that `npm test` started. */
export const backendSettings = parseBackendSettings(process.env.LICHTHOF_BACKEND);
