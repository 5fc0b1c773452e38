import { expect, it } from 'vitest';
import { INSTITUTION_DIRECTORY_PATH } from '@lichthof/domain/accounts/institutions';
import { createTestBackend } from '@test/backend/testBackend';
import { importInstitutions } from './importInstitutions';

const OPERATOR = {
  id: 'operator',
  name: 'Betrieb',
  shortName: 'Betrieb',
  city: 'Berlin',
  state: 'DE-BE',
  emailDomains: ['operator.example'],
};

it('keeps the institutions of an earlier import in the directory', async () => {
  const { services, readDocument } = await createTestBackend();
  await importInstitutions(services.firestore, [OPERATOR]);
  expect(await readDocument(INSTITUTION_DIRECTORY_PATH)).toMatchObject({
    institutions: [{ id: 'operator' }, { id: 'fh-aachen' }, { id: 'lmu' }, { id: 'tum' }],
  });
});

it('refuses a domain that an earlier import gave to another institution', async () => {
  const { services } = await createTestBackend();
  await expect(importInstitutions(services.firestore, [{ ...OPERATOR, emailDomains: ['tum.de'] }])).rejects.toThrow(
    /"tum.de" is listed more than once/,
  );
});
