import type { Attachment } from '@lichthof/domain/media/media';
import type { LocalFile } from '@/services/deviceFiles';
import type { Refusal } from '@/services/refusalError';
import { createPersistedStore, omitKey, type PersistedStore } from './createPersistedStore';

export interface DraftContent<Fields> {
  fields: Fields;
  files: (LocalFile | Attachment)[];
}

export interface Draft<Fields> extends DraftContent<Fields> {
  /** Becomes the id of the published document. */
  id: string;
  state: 'editing' | 'queued' | 'failed';
  /** How often the draft was queued. After the first time, the server may hold an earlier version. */
  submitCount: number;
  refusal: Refusal | null;
}

export interface DraftStore<Fields> {
  useStore: PersistedStore<{ drafts: Record<string, Draft<Fields>> }>;
  getDraft: (id: string) => Draft<Fields> | undefined;
  /** Returns the draft that the member last left unfinished. */
  findUnfinishedDraft: () => Draft<Fields> | undefined;
  /** Stores the content of a form. Empty content deletes the draft. */
  saveDraft: (id: string, content: DraftContent<Fields>) => void;
  queueDraft: (id: string, content: DraftContent<Fields>) => void;
  failDraft: (id: string, refusal: Refusal) => void;
  removeDraft: (id: string) => void;
  hasDrafts: () => boolean;
  useHasQueuedDraft: () => boolean;
}

/** Creates the persisted drafts of one content type. `useDraftPublisher` sends the queued ones. */
export function createDraftStore<Fields>(name: string, isBlank: (fields: Fields) => boolean): DraftStore<Fields> {
  const useStore: DraftStore<Fields>['useStore'] = createPersistedStore(name, { drafts: {} });
  const getDrafts = (): Draft<Fields>[] => Object.values(useStore.getState().drafts);
  const getDraft = (id: string): Draft<Fields> | undefined => useStore.getState().drafts[id];
  const getSubmitCount = (id: string): number => getDraft(id)?.submitCount ?? 0;

  function putDraft(draft: Draft<Fields>): void {
    useStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));
  }

  function removeDraft(id: string): void {
    useStore.setState(({ drafts }) => ({ drafts: omitKey(drafts, id) }));
  }

  return {
    useStore,
    getDraft,
    removeDraft,
    hasDrafts: () => getDrafts().length > 0,
    useHasQueuedDraft: () => useStore(({ drafts }) => Object.values(drafts).some((draft) => draft.state === 'queued')),
    findUnfinishedDraft: () =>
      getDrafts()
        .filter((draft) => draft.state === 'editing')
        .at(-1),
    saveDraft(id, { fields, files }) {
      if (isBlank(fields) && files.length === 0) removeDraft(id);
      else putDraft({ id, fields, files, state: 'editing', submitCount: getSubmitCount(id), refusal: null });
    },
    queueDraft(id, { fields, files }) {
      putDraft({ id, fields, files, state: 'queued', submitCount: getSubmitCount(id) + 1, refusal: null });
    },
    failDraft(id, refusal) {
      const draft = getDraft(id);
      if (draft?.state === 'queued') putDraft({ ...draft, state: 'failed', refusal });
    },
  };
}
