import { HttpsError } from 'firebase-functions/https';
import { describe, expect, it } from 'vitest';
import { ANONYMOUS_CALLER, type Actor } from '@lichthof/dev/seed/actors';
import { createThreeMemberBackend, type ThreeMemberBackend } from '@test/backend/threeMemberBackend';
import { createFunctionClient, type FunctionClient } from '@test/backend/functionClient';
import { FUNCTION_TABLE, type Attempt, type FunctionRow } from '@test/backend/functionTable';
import { addField, changeType, createVariants, enlargeValue } from '@test/backend/malformedRequests';
import { readStoredState } from '@test/backend/storedData';
import { createTestBackend } from '@test/backend/testBackend';
import type { Caller } from './core/operation';
import { createFunctions } from './createFunctions';
import { FEATURES } from './features';

const HTTP_OUTCOMES: Record<number, string> = {
  200: 'ok',
  401: 'unauthenticated',
  403: 'permission-denied',
  429: 'rateLimited',
  500: 'internal',
};

type CallerSelector = (backend: ThreeMemberBackend, owner: Actor) => Promise<Caller> | Caller;

const CALLER_SELECTORS = {
  signedOut: () => ANONYMOUS_CALLER,
  async suspended({ services }, owner) {
    await services.firestore.doc(`users/${owner.userId}`).update({ status: 'suspended' });
    return owner;
  },
  nonOwner: ({ createMember }) => createMember('Noah Klein', 'lmu.de'),
} satisfies Partial<Record<Attempt, CallerSelector>>;

const MUTATIONS = { wrongType: changeType, extraField: addField, oversized: enlargeValue };

/** A query has only one type besides a string: the array that a repeated parameter gives. */
function encodeQuery(fields: object) {
  const parameters = Object.entries(fields).flatMap(([name, value]) =>
    (typeof value === 'string' ? [value] : ['first', 'second']).map((text) => [name, text]),
  );
  return new URLSearchParams(parameters).toString();
}

/** Returns the status of the result or the code of the error. The SDK answers `internal` for any error but `HttpsError`. */
async function fetchOutcome(client: FunctionClient, { name, path }: FunctionRow, caller: Caller, request: unknown) {
  if (path === undefined) {
    return client.callFunction(name, caller, request).then(
      ({ status }) => status,
      (error: unknown) => (error instanceof HttpsError ? error.code : 'internal'),
    );
  }
  const { body, ...query } = request as { body?: unknown };
  const bytes = body === undefined || Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body));
  const response = await client.sendRequest(`${name}${path}?${encodeQuery(query)}`, caller, bytes);
  await response.arrayBuffer();
  return HTTP_OUTCOMES[response.status] ?? String(response.status);
}

async function setUpCalls(rows: FunctionRow[], selectCaller: CallerSelector = (_backend, owner) => owner) {
  const backend = await createThreeMemberBackend();
  const { services, member, third, sentMails } = backend;
  await services.firestore.doc(`users/${third.userId}`).update({ role: 'moderator' });
  const client = await createFunctionClient(
    createFunctions(() => services),
    services.auth,
  );
  const requests = await Promise.all(rows.map(async (row) => row.createRequest(backend)));
  const [memberCaller, moderatorCaller] = await Promise.all(
    [member, third].map(async (owner) => selectCaller(backend, owner)),
  );
  const calls = rows.map((row, index) => ({
    row,
    request: requests[index],
    caller: (row.isForModerator ? moderatorCaller : memberCaller)!,
  }));

  return {
    readState: async () => ({ ...(await readStoredState(services)), mailCount: sentMails.length }),
    /** Sends the valid request of each row, and returns one `name: outcome` line for each. */
    async sendRequests() {
      const lines = [];
      for (const { row, caller, request } of calls)
        lines.push(`${row.name}: ${await fetchOutcome(client, row, caller, request)}`);
      return lines;
    },
    /** Sends every variant of each request, and returns one `name path: outcome` line for each. */
    async sendVariants(attempt: keyof typeof MUTATIONS) {
      const lines = [];
      for (const { row, caller, request } of calls) {
        const sendVariant = async ({ path, value }: { path: string; value: unknown }) =>
          `${row.name} ${path}: ${await fetchOutcome(client, row, caller, value)}`;
        lines.push(...(await Promise.all(createVariants(request, MUTATIONS[attempt]).map(sendVariant))));
      }
      return lines;
    },
  };
}

const getAllowingRows = (attempt: Attempt) => FUNCTION_TABLE.filter(({ allows }) => allows?.includes(attempt));
const getRefusingRows = (attempt: Attempt) => FUNCTION_TABLE.filter(({ allows }) => !allows?.includes(attempt));

it('has a row for every callable and HTTP function', () => {
  const names = FEATURES.flatMap(({ operations, httpHandlers }) => Object.keys({ ...operations, ...httpHandlers }));
  expect(new Set(FUNCTION_TABLE.map(({ name }) => name))).toEqual(new Set(names));
});

it('accepts the request of every row from its owner', async () => {
  const calls = await setUpCalls(FUNCTION_TABLE);
  expect(await calls.sendRequests()).toEqual(FUNCTION_TABLE.map(({ name }) => `${name}: ok`));
});

describe.each([
  ['signedOut', () => 'unauthenticated'],
  ['suspended', () => 'permission-denied'],
  ['nonOwner', (row: FunctionRow) => row.nonOwnerOutcome ?? 'permission-denied'],
] as const)('a %s caller', (attempt, getExpectedOutcome) => {
  it('is refused without a write', async () => {
    const rows = getRefusingRows(attempt);
    const calls = await setUpCalls(rows, CALLER_SELECTORS[attempt]);
    const expectedState = await calls.readState();

    expect(await calls.sendRequests()).toEqual(rows.map((row) => `${row.name}: ${getExpectedOutcome(row)}`));
    expect(await calls.readState()).toEqual(expectedState);
  });

  it('can call the functions that allow it', async () => {
    const rows = getAllowingRows(attempt);
    const calls = await setUpCalls(rows, CALLER_SELECTORS[attempt]);
    expect(await calls.sendRequests()).toEqual(rows.map(({ name }) => `${name}: ok`));
  });
});

describe.each(['wrongType', 'extraField', 'oversized'] as const)('a %s request', (attempt) => {
  it('is refused for its content without a write', async () => {
    const calls = await setUpCalls(getRefusingRows(attempt));
    const expectedState = await calls.readState();

    const lines = await calls.sendVariants(attempt);

    expect(lines.filter((line) => /: (ok|internal|rateLimited|unauthenticated|permission-denied)$/.test(line))).toEqual(
      [],
    );
    expect(await calls.readState()).toEqual(expectedState);
  });

  it('is answered by the HTTP functions that allow it', async () => {
    const calls = await setUpCalls(getAllowingRows(attempt));
    expect((await calls.sendVariants(attempt)).filter((line) => !line.endsWith(': ok'))).toEqual([]);
  });
});

it('refuses a callable request over a million characters before it validates the fields', async () => {
  const { services } = await createTestBackend();
  const client = await createFunctionClient(
    createFunctions(() => services),
    services.auth,
  );
  const request = client.callFunction('requestSignup', ANONYMOUS_CALLER, { email: 'a'.repeat(1_000_000) });
  await expect(request).rejects.toMatchObject({
    code: 'invalid-argument',
    message: 'The request exceeds 1000000 characters.',
  });
});
