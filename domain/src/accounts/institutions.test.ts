import { expect, it } from 'vitest';
import table from '@data/institutions.json';
import { findInstitution, type Institution } from './institutions';

async function findInstitutionId(emailDomain: string, institutions: Institution[] = table) {
  const institution = await findInstitution(emailDomain, async (domain) =>
    institutions.filter(({ emailDomains }) => emailDomains.includes(domain)),
  );
  return institution?.id;
}

it('resolves a subdomain of every listed domain to its institution', async () => {
  for (const { id, emailDomains } of table) {
    for (const domain of emailDomains) expect(await findInstitutionId(`stud.${domain}`)).toBe(id);
  }
});

it('prefers the longest matching parent domain', async () => {
  const faculty = { ...table[0]!, id: 'faculty', emailDomains: ['in.tum.de'] };
  expect(await findInstitutionId('mail.in.tum.de', [...table, faculty])).toBe('faculty');
});

it.each(['nottum.de', 'tum.de.example.com', 'alumni.fh-aachen.de', 'mail.alumnus.tum.de', 'de'])(
  'matches nothing for %s',
  async (domain) => {
    expect(await findInstitutionId(domain)).toBeUndefined();
  },
);
