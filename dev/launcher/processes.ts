import { openSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { spawn } from 'node:child_process';
import { ROOT_DIRECTORY } from '@scripts/lib/paths';
import { ScriptError } from '@scripts/lib/runScript';

const START_TIMEOUT_MS = 240_000;
const STOP_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 250;

interface ServerOptions {
  name: string;
  command: string[];
  logPath: string;
  cwd?: string;
  environment?: NodeJS.ProcessEnv | Record<string, string | undefined>;
  isReady: () => Promise<boolean>;
}

export interface ProcessSupervisor {
  /** Starts a server and resolves when it is ready. */
  startServer(options: ServerOptions): Promise<void>;
  /** Registers work for the shutdown. The steps run in reverse order of registration. */
  addCleanup(cleanup: () => Promise<void>): void;
}

export async function isResponding(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null);
  return response?.ok ?? false;
}

function killProcessGroup(pid: number): void {
  try {
    process.kill(-pid, 'SIGKILL');
  } catch {
    // ESRCH: every process of the group has exited.
  }
}

/** Runs `main` and stops every server that it started when it ends, a server exits, or SIGINT or SIGTERM arrives. */
export async function superviseProcesses(main: (supervisor: ProcessSupervisor) => Promise<void>): Promise<void> {
  const cleanups: (() => Promise<void>)[] = [];
  const interruption = new AbortController();
  const interrupted = new Promise<unknown>((resolve) => {
    interruption.signal.addEventListener('abort', () => resolve(interruption.signal.reason));
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => interruption.abort(new ScriptError(`Stopped by ${signal}.`)));
  }

  async function startServer({ name, command, logPath, cwd, environment, isReady }: ServerOptions): Promise<void> {
    interruption.signal.throwIfAborted();
    const [executable = '', ...commandArguments] = command;
    const logDescriptor = openSync(logPath, 'w');
    // In its own process group the server gets exactly one signal. A second one would abort the emulators' export.
    const server = spawn(executable, commandArguments, {
      cwd: cwd ?? ROOT_DIRECTORY,
      env: { ...process.env, ...environment },
      stdio: ['ignore', logDescriptor, logDescriptor],
      detached: true,
    });
    const exited = new Promise((resolve) => server.once('exit', resolve).once('error', resolve));
    void exited.then(() => interruption.abort(new ScriptError(`${name} exited. See ${logPath}.`)));
    cleanups.push(async () => {
      server.kill('SIGTERM');
      await Promise.race([exited, delay(STOP_TIMEOUT_MS)]);
      if (server.pid !== undefined) killProcessGroup(server.pid);
    });

    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (!(await isReady())) {
      if (Date.now() > deadlineMs) throw new ScriptError(`${name} did not start in time. See ${logPath}.`);
      await delay(POLL_INTERVAL_MS, undefined, { signal: interruption.signal });
    }
  }

  try {
    await Promise.race([
      interrupted.then((reason) => Promise.reject(reason)),
      main({ startServer, addCleanup: (cleanup) => cleanups.push(cleanup) }),
    ]);
  } finally {
    for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) await cleanup();
  }
}
