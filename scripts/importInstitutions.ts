import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { importInstitutions } from '@lichthof/functions/accounts/importInstitutions';
import { connectOperatorFirestore } from './lib/operatorFirestore';
import { ROOT_DIRECTORY } from './lib/paths';
import { runScript } from './lib/runScript';

runScript(async () => {
  const tablePath = process.argv[2] ?? path.join(ROOT_DIRECTORY, 'data/institutions.json');
  const table: unknown = JSON.parse(await readFile(tablePath, 'utf8'));
  const institutionCount = await importInstitutions(connectOperatorFirestore(), table);
  console.log(`Imported ${institutionCount} institutions.`);
});
