import type { Firestore } from 'firebase-admin/firestore';
import {
  getInstitutionSummary,
  INSTITUTION_DIRECTORY_PATH,
  institutionSchema,
  type Institution,
} from '@lichthof/domain/accounts/institutions';
import { getDocumentRef } from '@lichthof/functions/core/firestore';

function assertUniqueDomains(institutions: Institution[]): void {
  const domains = institutions.flatMap((institution) => institution.emailDomains);
  const duplicate = domains.find((domain, index) => domains.indexOf(domain) !== index);
  if (duplicate) throw new Error(`The domain "${duplicate}" is listed more than once.`);
}

/** Writes the directory and one document per entry of the complete `table`, and returns their count. It deletes none. */
export async function importInstitutions(firestore: Firestore, table: unknown): Promise<number> {
  const institutions = institutionSchema.array().parse(table);
  assertUniqueDomains(institutions);
  const batch = firestore.batch();
  for (const institution of institutions) {
    batch.set(getDocumentRef<Institution>(firestore, 'institutions', institution.id), institution);
  }
  const summaries = institutions.map(getInstitutionSummary).sort((a, b) => a.name.localeCompare(b.name, 'de'));
  batch.set(firestore.doc(INSTITUTION_DIRECTORY_PATH), { institutions: summaries });
  await batch.commit();
  return institutions.length;
}
