import { callFunction } from '@/api/callFunction';
import { searchContent } from '@/api/search';
import { postDrafts } from '@/stores/postDrafts';
import { useSessionStore } from '@/stores/session';
import { createInstitution, createMember } from '@test/http/httpClient';
import { startHeadlessApp, waitUntil } from './headlessApp';

async function startBackend() {
  const { services } = await startHeadlessApp(await createMember(await createInstitution()));
  return services.backend;
}

const createErrorResponse = (status: number, error: object) => new Response(JSON.stringify({ error }), { status });
const createRejectedTokenResponse = () => createErrorResponse(401, { status: 'UNAUTHENTICATED' });

afterEach(() => jest.spyOn(globalThis, 'fetch').mockRestore());

it('leaves an undefined field out of a request', async () => {
  const request = { query: 'lamp', type: 'listing' as const, filter: { category: undefined } };
  await expect(searchContent(await startBackend(), request)).resolves.toHaveProperty('results');
});

it('renews a rejected ID token and repeats the call', async () => {
  const backend = await startBackend();
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(createRejectedTokenResponse());

  await callFunction(backend, 'getServerTime', {});

  const paths = fetchSpy.mock.calls.map(([url]) => new URL(url as string).pathname.split('/').at(-1));
  expect(paths).toEqual(['getServerTime', 'token', 'getServerTime']);
});

it('signs out a revoked session and keeps the drafts', async () => {
  const backend = await startBackend();
  postDrafts.saveDraft('draft', { fields: { type: 'idea', title: 'Unsent', body: '', tags: [] }, files: [] });
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(createRejectedTokenResponse())
    .mockResolvedValueOnce(createErrorResponse(400, { message: 'TOKEN_EXPIRED' }));

  await expect(callFunction(backend, 'getServerTime', {})).rejects.toThrow();

  await waitUntil(() => expect(useSessionStore.getState().isSignedIn).toBe(false));
  expect(postDrafts.getDraft('draft')).toBeDefined();
});
