import type { PostFields } from '@lichthof/domain/feed/posts';
import { createDraftStore, type DraftContent } from './createDraftStore';

export type PostContent = DraftContent<PostFields>;

export const postDrafts = createDraftStore<PostFields>(
  'postDrafts',
  ({ title, body, tags }) => title === '' && body === '' && tags.length === 0,
);
