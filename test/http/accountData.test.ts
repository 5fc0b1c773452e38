import { expect, it } from 'vitest';
import { DEV_OPERATOR, getPublicOrigin } from '@lichthof/dev/backendSettings';
import { backendSettings } from '@test/backendSettings';
import {
  createInstitution,
  createMember,
  fetchWithoutKeepAlive,
  functionsOrigin,
  writeStoredFields,
} from './httpClient';

const fetchExport = (headers = {}) => fetchWithoutKeepAlive(`${functionsOrigin}/exportAccountData`, { headers });

it('serves the export to a suspended member', async () => {
  const member = await createMember(await createInstitution());
  await writeStoredFields(`users/${member.id}`, { status: 'suspended' });

  const response = await fetchExport(member.headers);

  expect(response.headers.get('Content-Type')).toContain('application/json');
  expect(await response.json()).toMatchObject({ account: [{ email: member.email }] });
});

it('compresses the export, so that it stays below the size limit of a streamed response', async () => {
  const member = await createMember(await createInstitution());
  const response = await fetchExport({ ...member.headers, 'Accept-Encoding': 'gzip' });
  expect(response.headers.get('Content-Encoding')).toBe('gzip');
});

it('refuses an export without an ID token', async () => {
  expect((await fetchExport()).status).toBe(401);
});

it('tells a visitor where to request a deletion', async () => {
  const response = await fetchWithoutKeepAlive(`${getPublicOrigin(backendSettings)}/legal/account-deletion?lang=en`);
  expect(await response.text()).toContain(`Write to ${DEV_OPERATOR.email} from the university address`);
});
