import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { exportApp } from './lib/appBundle';
import { prepareFunctionsBundle, PRODUCTION_ENTRY } from './lib/functionsBundle';
import { ROOT_DIRECTORY } from './lib/paths';
import { runScript, ScriptError } from './lib/runScript';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|bench)\/|@firebase\/analytics/;

function assertAllowedSources(bundleName: string, sources: string[]): void {
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new ScriptError(`The ${bundleName} bundle contains ${forbiddenSources.join(', ')}.`);
  console.log(`${bundleName}: ${sources.length} sources, none from dev/.`);
}

async function readAppSources(exportDirectory: string, platform: string): Promise<string[]> {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.hbc.map'));
  if (!sourceMapName) throw new ScriptError(`${bundleDirectory} has no Hermes source map.`);
  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(path.join(bundleDirectory, sourceMapName), 'utf8'),
  );
  return sourceMap.sources;
}

runScript(async () => {
  const functionsDirectory = path.join(ROOT_DIRECTORY, 'dist/functions');
  const { metafile } = await build(await prepareFunctionsBundle(PRODUCTION_ENTRY, functionsDirectory));
  assertAllowedSources('functions', Object.keys(metafile.inputs));

  const appDirectory = path.join(ROOT_DIRECTORY, 'dist/app');
  await exportApp(appDirectory, ['--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])]);
  for (const platform of PLATFORMS) assertAllowedSources(platform, await readAppSources(appDirectory, platform));
});
