import fc from 'fast-check';
import { expect, it } from 'vitest';
import table from '@data/institutions.json';
import { assertProperty } from '@test/randomness';
import { emailSchema, getEmailDomain } from './email';
import { findInstitution } from './institutions';

const REGISTRATIONS = table.flatMap(({ id, emailDomains }) => emailDomains.map((domain) => ({ id, domain })));

const anyListedDomain = fc.constantFrom(...REGISTRATIONS.map(({ domain }) => domain));
const anyLabels = fc.array(fc.constantFrom('stud', 'mail', 'uni', 'tum', 'de', 'x-1'), { maxLength: 8 });
/** Subdomains of a listed domain, and lookalikes that only contain one. */
const anyEmailDomain = fc
  .tuple(anyLabels, fc.constantFrom('', '', 'x', 'x-'), anyListedDomain, fc.constantFrom('', '', 'v', '.example'))
  .map(([labels, prefix, domain, suffix]) => [...labels, prefix + domain + suffix].join('.'));
const anyMailbox = fc.stringMatching(/^[a-z0-9]{1,8}([._-][a-z0-9]{1,8}){0,2}$/);

async function findInstitutionId(emailDomain: string) {
  const institution = await findInstitution(emailDomain, async (domain) =>
    table.filter(({ emailDomains }) => emailDomains.includes(domain)),
  );
  return institution?.id;
}

it('matches the longest listed domain that ends the address at a label boundary', async () => {
  await assertProperty(
    fc.asyncProperty(anyEmailDomain, async (emailDomain) => {
      const [expected] = REGISTRATIONS.filter(({ domain }) => `.${emailDomain}`.endsWith(`.${domain}`)).sort(
        (left, right) => right.domain.length - left.domain.length,
      );
      expect(await findInstitutionId(emailDomain)).toBe(expected?.id);
    }),
  );
});

it('matches nothing below an alumni subdomain', async () => {
  await assertProperty(
    fc.asyncProperty(anyLabels, anyLabels, anyListedDomain, async (outerLabels, innerLabels, domain) => {
      expect(await findInstitutionId([...outerLabels, 'alumni', ...innerLabels, domain].join('.'))).toBeUndefined();
    }),
  );
});

it('maps every spelling of a mailbox to one address', () => {
  const anyPadding = fc.string({
    unit: fc.constantFrom(' ', '\t', '\n', '\u00A0', '\u200B', '\u200E', '\u202C'),
    maxLength: 2,
  });
  const anySpelling = fc.tuple(anyMailbox, fc.constantFrom('', '+', '+a.1', '+a+b'), anyListedDomain);
  assertProperty(
    fc.property(anySpelling, anyPadding, fc.boolean(), ([mailbox, tag, domain], padding, isUpperCase) => {
      const text = `${padding}${mailbox}${tag}@${domain}${padding}`;
      expect(emailSchema.parse(isUpperCase ? text.toUpperCase() : text)).toBe(`${mailbox}@${domain}`);
    }),
  );
});

it('takes the domain only from a text with a single recipient', () => {
  const anySeparator = fc.string({ unit: fc.constantFrom(...'@+,; <>"\n.'.split('')), minLength: 1, maxLength: 3 });
  assertProperty(
    fc.property(anyMailbox, anySeparator, anyListedDomain, (mailbox, separator, domain) => {
      const { data: email } = emailSchema.safeParse(`${mailbox}@outside.example${separator}${mailbox}@${domain}`);
      expect(email && getEmailDomain(email)).toBeUndefined();
    }),
  );
});
