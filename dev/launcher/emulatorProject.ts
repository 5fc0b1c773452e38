import { copyFileSync, watch } from 'node:fs';
import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, context } from 'esbuild';
import type { BackendSettings } from '@lichthof/dev/backendSettings';
import { prepareFunctionsBundle } from '@scripts/lib/functionsBundle';
import { ROOT_DIRECTORY } from '@scripts/lib/paths';

const RULES_PATH = path.join(ROOT_DIRECTORY, 'firebase/firestore.rules');

function createFirebaseConfig({ host, ports }: BackendSettings): object {
  const publicHost = host === '127.0.0.1' ? host : '0.0.0.0';
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host: publicHost, port: ports.auth },
      firestore: { host: publicHost, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host: publicHost, port: ports.functions },
      hub: { host: '127.0.0.1', port: ports.hub },
      logging: { host: '127.0.0.1', port: ports.logging },
      eventarc: { host: '127.0.0.1', port: ports.eventarc },
      tasks: { host: '127.0.0.1', port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/**
 * Writes a Firebase project into the data directory and returns its path.
 * Each backend has its own, so the tests run while `npm run dev` is up.
 */
export async function writeEmulatorProject(settings: BackendSettings, shouldWatch: boolean): Promise<string> {
  const projectDirectory = path.join(settings.dataDirectory, 'emulators');
  const functionsDirectory = path.join(projectDirectory, 'functions');
  await rm(projectDirectory, { recursive: true, force: true });
  await mkdir(functionsDirectory, { recursive: true });
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(functionsDirectory, 'node_modules'), 'junction');
  await writeFile(path.join(projectDirectory, 'firebase.json'), JSON.stringify(createFirebaseConfig(settings)));

  const copyRules = (): void => copyFileSync(RULES_PATH, path.join(projectDirectory, 'firestore.rules'));
  const buildOptions = await prepareFunctionsBundle('dev/functions/index.ts', functionsDirectory);
  copyRules();
  await build(buildOptions);
  if (shouldWatch) {
    watch(path.dirname(RULES_PATH), copyRules);
    await (await context(buildOptions)).watch();
  }
  return projectDirectory;
}
