import { expect, it } from 'vitest';
import { runCommand } from './lib/runCommand';

it('fails a deployment build and names the missing operator setting', async () => {
  const build = runCommand('tsx', ['scripts/buildFunctions.ts'], { LICHTHOF_OPERATOR_NAME: '' });
  await expect(build).rejects.toThrow(/A deployment needs these settings: .*LICHTHOF_OPERATOR_NAME/);
});
