import { randomUUID } from 'node:crypto';
import type { TestMember } from '@test/http/httpClient';
import { fillField, pressControl, setPickedFiles } from './actions';

export async function createPost(author: TestMember, fields: object) {
  const id = randomUUID();
  await author.call('createPost', {
    id,
    type: 'question',
    title: 'Title',
    body: '',
    tags: [],
    attachmentKeys: [],
    ...fields,
  });
  return id;
}

export async function createComment(author: TestMember, postId: string, body: string) {
  const id = randomUUID();
  await author.call('createComment', { id, postId, body });
  return id;
}

export async function startPost(title: string) {
  await pressControl('Write a post');
  await fillField('Title', title);
}

export async function attachFiles(source: 'Choose a photo' | 'Choose a PDF', bytesByName: Record<string, Buffer>) {
  setPickedFiles(bytesByName);
  await pressControl('Image or PDF');
  await pressControl(source);
}
