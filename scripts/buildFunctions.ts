import 'dotenv/config';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { declaredParams } from 'firebase-functions/params';
import { productionOptions } from '@lichthof/functions/services/productionServices';
import { prepareFunctionsBundle, PRODUCTION_ENTRY } from './lib/functionsBundle';
import { ROOT_DIRECTORY } from './lib/paths';
import { runScript, ScriptError } from './lib/runScript';

// The functions append paths to these.
const URL_SETTING_NAMES = ['LICHTHOF_PUBLIC_ORIGIN', 'LICHTHOF_S3_BUCKET_URL'];

runScript(async () => {
  const secretNames = productionOptions.secrets.map((secret) => secret.name);
  const settingNames = declaredParams.map((parameter) => parameter.name).filter((name) => !secretNames.includes(name));
  // A non-interactive `firebase deploy` applies no default, so the default is written too.
  const { minInstances } = productionOptions;
  process.env[minInstances.name] ||= JSON.stringify(minInstances.options.default);
  const missingNames = settingNames.filter((name) => !process.env[name]?.trim());
  if (missingNames.length > 0) {
    throw new ScriptError(`A deployment needs these settings: ${missingNames.join(', ')}. See .env.example.`);
  }
  const malformedName = URL_SETTING_NAMES.find((name) => process.env[name]?.endsWith('/'));
  if (malformedName) throw new ScriptError(`${malformedName} must not end in a slash.`);

  const outputDirectory = path.resolve(ROOT_DIRECTORY, process.argv[2] ?? 'functions/dist');
  await build(await prepareFunctionsBundle(PRODUCTION_ENTRY, outputDirectory));
  const settings = settingNames.map((name) => `${name}=${JSON.stringify(process.env[name])}\n`);
  await writeFile(path.join(outputDirectory, '.env'), settings.join(''));
  console.log(`Built ${outputDirectory}.`);
});
