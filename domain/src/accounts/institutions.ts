import { z } from 'zod/v3';
import { idSchema } from '@lichthof/domain/core/ids';

export const institutionSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  shortName: z.string().min(1),
  city: z.string().min(1),
  state: z.string().min(1),
  emailDomains: z.array(z.string().trim().toLowerCase().min(1)).min(1),
});
export type Institution = z.infer<typeof institutionSchema>;
export type InstitutionSummary = Pick<Institution, 'id' | 'name' | 'shortName' | 'city'>;

/** The document that lists every institution, so that a picker costs one read. */
export const INSTITUTION_DIRECTORY_PATH = 'directories/institutions';

export interface InstitutionDirectory {
  institutions: InstitutionSummary[];
}

export function getInstitutionSummary({ id, name, shortName, city }: Institution): InstitutionSummary {
  return { id, name, shortName, city };
}

const ALUMNI_LABEL_PATTERN = /(^|-)alumn(i|us)(-|$)/;
// Bounds the number of lookups for one address. No institution's domain has more labels.
const MAX_LABEL_COUNT = 6;

/** Returns the domains under which `emailDomain` may be registered, longest first. Alumni domains have none. */
export function getCandidateDomains(emailDomain: string): string[] {
  const labels = emailDomain.split('.');
  if (labels.some((label) => ALUMNI_LABEL_PATTERN.test(label))) return [];
  const parentLabels = labels.slice(-MAX_LABEL_COUNT);
  return parentLabels.slice(0, -1).map((_label, index) => parentLabels.slice(index).join('.'));
}

/** Returns the institution with the longest domain that equals `emailDomain` or is a parent of it. */
export async function findInstitution(
  emailDomain: string,
  fetchByDomain: (domain: string) => Promise<Institution[]>,
): Promise<InstitutionSummary | null> {
  const matches = await Promise.all(getCandidateDomains(emailDomain).map(fetchByDomain));
  const [match] = matches.flat();
  return match ? getInstitutionSummary(match) : null;
}
