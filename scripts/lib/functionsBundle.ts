import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { ROOT_DIRECTORY } from './paths';

export const PRODUCTION_ENTRY = 'functions/src/index.ts';

async function readRuntimeDependencies(): Promise<Record<string, string>> {
  const manifest = await readFile(path.join(ROOT_DIRECTORY, 'functions/package.json'), 'utf8');
  const { dependencies }: { dependencies: Record<string, string> } = JSON.parse(manifest);
  // Workspace packages are TypeScript source, so the bundle inlines them.
  return Object.fromEntries(Object.entries(dependencies).filter(([name]) => !name.startsWith('@lichthof/')));
}

/** Writes the `package.json` of a functions bundle and returns the esbuild options that build its code. */
export async function prepareFunctionsBundle(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildOptions & { metafile: true }> {
  const dependencies = await readRuntimeDependencies();
  const manifest = { name: 'functions', private: true, main: 'index.js', engines: { node: '22' }, dependencies };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    metafile: true,
    external: Object.keys(dependencies),
  };
}
