import type { PostFields } from '@lichthof/domain/feed/posts';
import type { Attachment } from '@lichthof/domain/media/media';
import type { LocalFile } from '@/services/deviceFiles';
import type { Refusal } from '@/services/refusalError';
import { createPersistedStore, omitKey } from './createPersistedStore';

export interface PostContent {
  fields: PostFields;
  files: (LocalFile | Attachment)[];
}

export interface PostDraft extends PostContent {
  /** Becomes the id of the post. */
  id: string;
  state: 'editing' | 'queued' | 'failed';
  /** How often the draft was queued. After the first time, the server may hold an earlier version. */
  submitCount: number;
  refusal: Refusal | null;
}

export const usePostDraftsStore = createPersistedStore<{ drafts: Record<string, PostDraft> }>('postDrafts', {
  drafts: {},
});

export function getPostDraft(draftId: string): PostDraft | undefined {
  return usePostDraftsStore.getState().drafts[draftId];
}

/** Returns the draft that the member last left unfinished. */
export function findUnfinishedPostDraft(): PostDraft | undefined {
  return Object.values(usePostDraftsStore.getState().drafts)
    .filter((draft) => draft.state === 'editing')
    .at(-1);
}

function putPostDraft(draft: PostDraft): void {
  usePostDraftsStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));
}

export function removePostDraft(draftId: string): void {
  usePostDraftsStore.setState(({ drafts }) => ({ drafts: omitKey(drafts, draftId) }));
}

/** Stores the content of the compose form. Empty content deletes the draft. */
export function savePostDraft(id: string, { fields, files }: PostContent): void {
  const isEmpty = fields.title === '' && fields.body === '' && fields.tags.length === 0 && files.length === 0;
  if (isEmpty) removePostDraft(id);
  else
    putPostDraft({
      id,
      fields,
      files,
      state: 'editing',
      submitCount: getPostDraft(id)?.submitCount ?? 0,
      refusal: null,
    });
}

export function queuePostDraft(id: string, { fields, files }: PostContent): void {
  const submitCount = (getPostDraft(id)?.submitCount ?? 0) + 1;
  putPostDraft({ id, fields, files, state: 'queued', submitCount, refusal: null });
}

export function failPostDraft(draftId: string, refusal: Refusal): void {
  const draft = getPostDraft(draftId);
  if (draft?.state === 'queued') putPostDraft({ ...draft, state: 'failed', refusal });
}

export function hasPostDrafts(): boolean {
  return Object.keys(usePostDraftsStore.getState().drafts).length > 0;
}
