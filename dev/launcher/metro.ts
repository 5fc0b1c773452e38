import path from 'node:path';
import type { BackendSettings } from '@lichthof/dev/backendSettings';
import { EXPO_OFFLINE_ENVIRONMENT } from '@scripts/lib/appBundle';
import { getBinaryPath } from './backend';
import { isResponding, type ProcessSupervisor } from './processes';

/** Serves the dev entry, `dev/index.ts`, to phones and to the browser preview. */
export function startMetro(supervisor: ProcessSupervisor, settings: BackendSettings): Promise<void> {
  const { host, ports, dataDirectory } = settings;
  const hostOption = host === '127.0.0.1' ? '--localhost' : '--lan';
  return supervisor.startServer({
    name: 'Metro',
    command: [getBinaryPath('expo'), 'start', 'dev', '--go', hostOption, '--port', String(ports.metro)],
    // CI=true would turn off Metro's watch mode.
    environment: {
      ...EXPO_OFFLINE_ENVIRONMENT,
      CI: undefined,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_PUBLIC_LICHTHOF_BACKEND: JSON.stringify(settings),
    },
    logPath: path.join(dataDirectory, 'metro.log'),
    isReady: () => isResponding(`http://localhost:${ports.metro}/status`),
  });
}
