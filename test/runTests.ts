import { parseArgs } from 'node:util';
import { startTemporaryBackend } from '@lichthof/dev/launcher/backend';
import { superviseProcesses } from '@lichthof/dev/launcher/processes';
import { runScript, ScriptError } from '@scripts/lib/runScript';
import { runTestRunners } from '@scripts/lib/testRunners';

// `npm test -- signUp` runs the files whose path contains "signUp".
const { positionals: filters } = parseArgs({ allowPositionals: true });

// Turns off Java's optimizing compiler and parallel collector, whose threads compete with the tests for the cores.
process.env.JAVA_TOOL_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

runScript(() =>
  superviseProcesses(async (supervisor) => {
    await startTemporaryBackend(supervisor, 'sequential');
    const failedRunners = await runTestRunners([
      ['vitest', 'run', '--project', 'domain', '--project', 'backend', ...filters],
      ['jest', ...filters],
    ]);
    if (failedRunners.length > 0) throw new ScriptError(`Tests failed in ${failedRunners.join(' and ')}.`);
  }),
);
