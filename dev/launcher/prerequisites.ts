import { runCommand } from '@scripts/lib/runCommand';
import { ScriptError } from '@scripts/lib/runScript';

const PREREQUISITES = [
  { name: 'Java 17 or later', command: 'java', versionFlag: '-version', minimumMajorVersion: 17 },
  { name: 'Firebase CLI 14 or later', command: 'firebase', versionFlag: '--version', minimumMajorVersion: 14 },
];

export async function assertPrerequisites(environment: Record<string, string>): Promise<void> {
  for (const { name, command, versionFlag, minimumMajorVersion } of PREREQUISITES) {
    const output = await runCommand(command, [versionFlag], environment).catch(() => '');
    const majorVersion = Number(/(?:version "|^)(\d+)[."]/m.exec(output)?.[1] ?? 0);
    if (majorVersion < minimumMajorVersion) {
      throw new ScriptError(`Lichthof needs ${name}, with "${command}" on the PATH.`);
    }
  }
}
