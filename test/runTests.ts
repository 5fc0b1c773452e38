import { parseArgs } from 'node:util';
import { startTemporaryBackend } from '@lichthof/dev/launcher/backend';
import { superviseProcesses } from '@lichthof/dev/launcher/processes';
import { runScript, ScriptError } from '@scripts/lib/runScript';
import { runTestRunners } from '@scripts/lib/testRunners';

// `npm test -- signUp` runs the files whose path contains "signUp".
const { positionals: filters } = parseArgs({ allowPositionals: true });

// In a run this short, Java's optimizing compiler costs the Firestore emulator more CPU time than it saves.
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
