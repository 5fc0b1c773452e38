import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getShareUrl } from '@lichthof/domain/sharing/shareLinks';
import { getPublicOrigin } from '@lichthof/dev/backendSettings';
import { backendSettings } from '@test/backendSettings';
import { createInstitution, createMember, fetchWithoutKeepAlive } from './httpClient';

function fetchSharePage(id: string) {
  return fetchWithoutKeepAlive(getShareUrl(getPublicOrigin(backendSettings), { type: 'post', id }));
}

async function readSharePage(id: string) {
  return (await fetchSharePage(id)).text();
}

it('passes the link to the app', async () => {
  expect(await readSharePage('a1')).toContain('href="lichthof://share/post/a1"');
});

it('shows the same page for an existing and a missing post', async () => {
  const author = await createMember(await createInstitution());
  const [postId, missingId] = [randomUUID(), randomUUID()];
  await author.call('createPost', {
    id: postId,
    type: 'idea',
    title: 'Title',
    body: 'Body',
    attachmentKeys: [],
    tags: [],
  });

  expect((await readSharePage(postId)).replace(postId, missingId)).toBe(await readSharePage(missingId));
});

it('answers an invalid id with status 404', async () => {
  expect((await fetchSharePage(encodeURIComponent('"><b>'))).status).toBe(404);
});
