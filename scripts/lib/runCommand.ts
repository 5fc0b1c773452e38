import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from './paths';

/** Runs a command in the repository root and returns stdout followed by stderr. Rejects if the exit code is not 0. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  environment: Record<string, string>,
): Promise<string> {
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...environment } };
  const { stdout, stderr } = await promisify(execFile)(command, commandArguments, options);
  return stdout + stderr;
}
