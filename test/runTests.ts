import { parseArgs } from 'node:util';
import { startTemporaryBackend } from '@lichthof/dev/launcher/backend';
import { superviseProcesses } from '@lichthof/dev/launcher/processes';
import { runScript, ScriptError } from '@scripts/lib/runScript';
import { runTestRunners } from '@scripts/lib/testRunners';

// `npm test -- signUp` runs the files whose path contains "signUp".
const { positionals: filters } = parseArgs({ allowPositionals: true });

runScript(() =>
  superviseProcesses(async (supervisor) => {
    await startTemporaryBackend(supervisor, 'sequential');
    const failedRunners = await runTestRunners([
      ['vitest', 'run', '--project', 'domain', '--project', 'backend', ...filters],
      ['jest', ...filters, '--ignoreProjects', 'load'],
      // The emulator delivers triggers one at a time, so those of 1,000 messages would delay any test beside them.
      ['jest', ...filters, '--selectProjects', 'load'],
    ]);
    if (failedRunners.length > 0) throw new ScriptError(`Tests failed in ${failedRunners.join(' and ')}.`);
  }),
);
