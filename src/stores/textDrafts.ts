import { randomUUID } from 'expo-crypto';
import { createPersistedStore, omitKey } from './createPersistedStore';

export interface TextDraft {
  text: string;
  /** The request id of this exact text. Sending it twice, even across a restart, creates one document. */
  id: string;
}

export const useTextDraftsStore = createPersistedStore<{ drafts: Record<string, TextDraft> }>('textDrafts', {
  drafts: {},
});

export function useTextDraft(draftKey: string): TextDraft | undefined {
  return useTextDraftsStore((state) => state.drafts[draftKey]);
}

/** An empty `text` deletes the draft. */
export function saveTextDraft(draftKey: string, text: string): void {
  useTextDraftsStore.setState(({ drafts }) => ({
    drafts: text === '' ? omitKey(drafts, draftKey) : { ...drafts, [draftKey]: { text, id: randomUUID() } },
  }));
}

/** Deletes the draft unless it was changed after `sentId` was sent. */
export function clearSentTextDraft(draftKey: string, sentId: string): void {
  if (useTextDraftsStore.getState().drafts[draftKey]?.id === sentId) saveTextDraft(draftKey, '');
}

export function hasTextDrafts(): boolean {
  return Object.keys(useTextDraftsStore.getState().drafts).length > 0;
}
