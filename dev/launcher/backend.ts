import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ID, type BackendSettings } from '@lichthof/dev/backendSettings';
import { ROOT_DIRECTORY } from '@scripts/lib/paths';
import { writeEmulatorProject } from './emulatorProject';
import { findFreePorts } from './ports';
import { assertPrerequisites } from './prerequisites';
import { isResponding, type ProcessSupervisor } from './processes';

export function getBinaryPath(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}

/** Passes `settings` to a child process and disables the outside lookups of its Admin SDK. */
function getBackendEnvironment(settings: BackendSettings): Record<string, string> {
  return {
    LICHTHOF_BACKEND: JSON.stringify(settings),
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `127.0.0.1:${settings.ports.unused}`,
  };
}

/** Returns an environment in which the Firebase CLI contacts no outside host and shares no state with another run. */
async function prepareCliEnvironment({ dataDirectory, ports }: BackendSettings): Promise<Record<string, string>> {
  const cliDirectory = path.join(dataDirectory, 'cli');
  await mkdir(path.join(cliDirectory, 'configstore'), { recursive: true });
  // A recent timestamp makes the CLI skip the request for its message of the day.
  const cliState = JSON.stringify({ usage: false, motd: { fetched: Date.now() } });
  await writeFile(path.join(cliDirectory, 'configstore/firebase-tools.json'), cliState);
  return {
    CI: 'true',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    XDG_CONFIG_HOME: cliDirectory,
    VSCODE_WEBHOOK_PORT: String(ports.unused),
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    FUNCTIONS_EMULATOR_PARALLEL: '8',
    // The CLI writes one hub locator file per project id to the temporary directory.
    TMPDIR: cliDirectory,
  };
}

async function startMailServer(
  supervisor: ProcessSupervisor,
  { dataDirectory, ports }: BackendSettings,
): Promise<void> {
  const options = ['--ip', '127.0.0.1', '--smtp', ports.smtp, '--web-ip', '127.0.0.1', '--web', ports.mailWeb];
  await supervisor.startServer({
    name: 'maildev',
    command: [getBinaryPath('maildev'), ...options.map(String), '--mail-directory', path.join(dataDirectory, 'mail')],
    logPath: path.join(dataDirectory, 'maildev.log'),
    isReady: () => isResponding(`http://127.0.0.1:${ports.mailWeb}/api/email`),
  });
}

/**
 * - `persistent` keeps its data and reloads changed code and rules.
 * - `sequential` serves every function from one process, which spares a short run one cold start per function.
 * - `parallel` has a process per function. Only in this mode and the first can triggers be suspended and resumed.
 */
type BackendMode = 'persistent' | 'sequential' | 'parallel';

/** Starts the emulators and maildev. */
export async function startBackend(
  supervisor: ProcessSupervisor,
  settings: BackendSettings,
  mode: BackendMode,
): Promise<void> {
  const environment = await prepareCliEnvironment(settings);
  await assertPrerequisites(environment);
  const projectDirectory = await writeEmulatorProject(settings, mode === 'persistent');
  const exportDirectory = path.join(settings.dataDirectory, 'export');
  await mkdir(exportDirectory, { recursive: true });
  const modeOptions = {
    persistent: ['--import', exportDirectory, '--export-on-exit'],
    sequential: ['--inspect-functions', String(settings.ports.inspector)],
    parallel: [],
  }[mode];
  const logPath = path.join(settings.dataDirectory, 'emulators.log');

  await Promise.all([
    startMailServer(supervisor, settings),
    supervisor.startServer({
      name: 'The Firebase emulator suite',
      command: [
        'firebase',
        'emulators:start',
        '--project',
        PROJECT_ID,
        '--only',
        'auth,firestore,functions',
        ...modeOptions,
      ],
      cwd: projectDirectory,
      environment: { ...environment, ...getBackendEnvironment(settings) },
      logPath,
      isReady: async () => (await readFile(logPath, 'utf8')).includes('All emulators ready'),
    }),
  ]);
  // Points the Admin SDK of this process and of its later children at the emulators.
  Object.assign(process.env, getBackendEnvironment(settings), {
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${settings.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${settings.ports.auth}`,
  });
}

/** Starts an empty backend on free ports. Its data is deleted at shutdown; after a failed start, its logs remain. */
export async function startTemporaryBackend(
  supervisor: ProcessSupervisor,
  mode: 'sequential' | 'parallel',
): Promise<BackendSettings> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'lichthof-'));
  const settings = { host: '127.0.0.1', ports: await findFreePorts(), dataDirectory, appLinkPrefix: 'lichthof://' };
  let hasStarted = false;
  supervisor.addCleanup(async () => {
    if (hasStarted) await rm(dataDirectory, { recursive: true, force: true });
  });
  await startBackend(supervisor, settings, mode);
  hasStarted = true;
  return settings;
}
