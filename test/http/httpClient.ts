import { randomUUID } from 'node:crypto';
import type { UploadKind } from '@lichthof/domain/media/media';
import { getFunctionsOrigin, PROJECT_ID } from '@lichthof/dev/backendSettings';
import { fetchMailTexts } from '@lichthof/dev/seed/signInMail';
import { backendSettings } from '@test/backendSettings';

// The emulators close idle connections after 5 s. Reusing one after a long synchronous Babel transform fails.
const nodeFetch = globalThis.fetch;
export const fetchWithoutKeepAlive: typeof fetch = (input, init) => {
  const headers = new Headers(init?.headers);
  headers.set('connection', 'close');
  return nodeFetch(input, { ...init, headers });
};

const { host, ports } = backendSettings;
export const functionsOrigin = getFunctionsOrigin(backendSettings);
const documentsUrl = `http://${host}:${ports.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
const ADMIN_HEADERS = { Authorization: 'Bearer owner' };

async function sendJson(method: string, url: string, body: object, headers = {}) {
  const response = await fetchWithoutKeepAlive(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${url} failed with status ${response.status}: ${await response.text()}`);
  return response.json();
}

export async function callFunction(name: string, data: object, headers = {}) {
  return (await sendJson('POST', `${functionsOrigin}/${name}`, { data }, headers)).result;
}

function encodeValue(value: unknown): object {
  if (value instanceof Date) return { timestampValue: value.toISOString() };
  if (Array.isArray(value)) return { arrayValue: { values: value.map(encodeValue) } };
  if (typeof value === 'number') return { integerValue: value };
  return typeof value === 'boolean' ? { booleanValue: value } : { stringValue: value };
}

function encodeFields(fields: object) {
  return Object.fromEntries(Object.entries(fields).map(([field, value]) => [field, encodeValue(value)]));
}

/** Writes fields past the rules, for a state that no function produces on demand, such as a deadline in the past. */
export async function writeStoredFields(path: string, fields: Record<string, unknown>) {
  const mask = Object.keys(fields).map((field) => `updateMask.fieldPaths=${field}`);
  await sendJson('PATCH', `${documentsUrl}/${path}?${mask.join('&')}`, { fields: encodeFields(fields) }, ADMIN_HEADERS);
}

/** Returns the ids of the documents in `collection` whose `field` equals `value`. */
export async function findStoredIds(collection: string, field: string, value: string | Date): Promise<string[]> {
  const where = { fieldFilter: { field: { fieldPath: field }, op: 'EQUAL', value: encodeValue(value) } };
  const structuredQuery = { from: [{ collectionId: collection }], where };
  const rows: { document?: { name: string } }[] = await sendJson(
    'POST',
    `${documentsUrl}:runQuery`,
    { structuredQuery },
    ADMIN_HEADERS,
  );
  return rows.flatMap(({ document }) => document?.name.split('/').at(-1) ?? []);
}

export function readMails(email: string) {
  return fetchMailTexts(`http://${host}:${ports.mailWeb}`, email, fetchWithoutKeepAlive);
}

export type TestInstitution = Awaited<ReturnType<typeof createInstitution>>;

/** Creates an institution and a city of its own, so that tests that share the emulators see only their own content. */
export async function createInstitution() {
  const id = randomUUID().slice(0, 8);
  const fields = { name: `Universität ${id}`, shortName: `Uni ${id}`, city: `Stadt ${id}`, state: 'DE-BE' };
  const domain = `uni-${id}.example`;
  await writeStoredFields(`institutions/${id}`, { ...fields, emailDomains: [domain] });
  return { ...fields, id, domain };
}

export type TestMember = Awaited<ReturnType<typeof createMember>>;

/** Creates a member with a profile. The result acts as that member's other phone. */
export async function createMember(institution: TestInstitution, displayName = 'Lena Hoffmann') {
  const email = `${randomUUID()}@${institution.domain}`;
  const { id, customToken } = await callFunction('createTestMember', { email, displayName, program: 'Physik' });
  const signInUrl = `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;
  const { idToken } = await sendJson('POST', signInUrl, { token: customToken, returnSecureToken: true });
  const headers = { Authorization: `Bearer ${idToken}` };

  return {
    id: String(id),
    email,
    displayName,
    institution,
    customToken: String(customToken),
    headers,
    /** Calls a function and throws unless it answers `ok`. */
    async call(name: string, data: object) {
      const result = await callFunction(name, data, headers);
      if (result.status !== 'ok') throw new Error(`${name} answered ${JSON.stringify(result)}.`);
      return result;
    },
    upload: (kind: UploadKind, bytes: Uint8Array) =>
      fetchWithoutKeepAlive(`${functionsOrigin}/uploadMedia?kind=${kind}`, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'image/jpeg' },
        body: new Uint8Array(bytes),
      }),
  };
}

/** Creates Lena Hoffmann and a second member, at an institution of their own. */
export async function createMemberPair(secondDisplayName = 'Elif Yılmaz') {
  const institution = await createInstitution();
  return Promise.all([createMember(institution), createMember(institution, secondDisplayName)]);
}
