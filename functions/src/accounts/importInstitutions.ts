import type { Firestore } from 'firebase-admin/firestore';
import {
  getInstitutionSummary,
  INSTITUTION_DIRECTORY_PATH,
  institutionSchema,
  type Institution,
} from '@lichthof/domain/accounts/institutions';
import { createCollectionQuery } from '@lichthof/domain/core/querySpec';
import { fetchItems, getDocumentRef } from '@lichthof/functions/core/firestore';

// More than the directory can hold within Firestore's limit of 1 MiB per document.
const INSTITUTION_MAX_COUNT = 20_000;

function assertUniqueDomains(institutions: Institution[]): void {
  const domains = institutions.flatMap((institution) => institution.emailDomains);
  const duplicate = domains.find((domain, index) => domains.indexOf(domain) !== index);
  if (duplicate) throw new Error(`The domain "${duplicate}" is listed more than once.`);
}

/**
 * Adds or replaces one document per entry of `table`, and returns their count. It deletes none,
 * and the directory that it writes also lists the institutions of earlier imports.
 */
export async function importInstitutions(firestore: Firestore, table: unknown): Promise<number> {
  const imported = institutionSchema.array().parse(table);
  const stored = await fetchItems<Institution>(firestore, createCollectionQuery('institutions'), INSTITUTION_MAX_COUNT);
  const institutions = [...imported, ...stored.filter(({ id }) => !imported.some((entry) => entry.id === id))];
  assertUniqueDomains(institutions);
  const batch = firestore.batch();
  for (const institution of imported) {
    batch.set(getDocumentRef<Institution>(firestore, 'institutions', institution.id), institution);
  }
  const summaries = institutions.map(getInstitutionSummary).sort((a, b) => a.name.localeCompare(b.name, 'de'));
  batch.set(firestore.doc(INSTITUTION_DIRECTORY_PATH), { institutions: summaries });
  await batch.commit();
  return imported.length;
}
