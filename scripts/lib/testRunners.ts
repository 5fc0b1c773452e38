import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs each runner with its arguments, one after the other, and returns the names of those that failed. */
export async function runTestRunners(argumentsByRunner: Record<string, string[]>): Promise<string[]> {
  const failedRunners = [];
  for (const [name, runnerArguments] of Object.entries(argumentsByRunner)) {
    const runner = spawn(name, [...runnerArguments, '--passWithNoTests'], { stdio: 'inherit' });
    process.once('exit', () => runner.kill());
    const [exitCode] = await once(runner, 'exit');
    if (exitCode !== 0) failedRunners.push(name);
  }
  return failedRunners;
}
