import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the test commands one after the other, and returns the names of the runners that failed. */
export async function runTestRunners(
  commands: [runnerName: string, ...runnerArguments: string[]][],
): Promise<string[]> {
  const failedRunners = new Set<string>();
  for (const [runnerName, ...runnerArguments] of commands) {
    const runner = spawn(runnerName, [...runnerArguments, '--passWithNoTests'], { stdio: 'inherit' });
    process.once('exit', () => runner.kill());
    const [exitCode] = await once(runner, 'exit');
    if (exitCode !== 0) failedRunners.add(runnerName);
  }
  return [...failedRunners];
}
