import type { MediaStore } from '@/services/mediaStore';
import { RefusalError } from '@/services/refusalError';

export interface FakeMediaStore extends MediaStore {
  /** `slow` holds each upload at 50 % until the mode changes. */
  setMode(mode: FakeMediaStoreMode): void;
}

export type FakeMediaStoreMode = 'working' | 'slow' | 'failing' | 'refusing';

/**
 * Makes uploads slow, fail or be refused. Working uploads go to `realStore`,
 * because the server attaches only files that it has stored.
 */
export function createFakeMediaStore(realStore: MediaStore, initialMode: FakeMediaStoreMode): FakeMediaStore {
  let mode = initialMode;
  const heldUploads: (() => void)[] = [];

  return {
    ...realStore,
    async upload(file, kind, onProgress) {
      if (mode === 'slow') {
        onProgress(0.5);
        await new Promise<void>((resolve) => heldUploads.push(resolve));
      }
      if (mode === 'failing') throw new Error(`The upload of ${file.fileName} failed.`);
      if (mode === 'refusing') throw new RefusalError({ status: 'unsupportedType' });
      return realStore.upload(file, kind, onProgress);
    },
    setMode(nextMode) {
      mode = nextMode;
      for (const resumeUpload of heldUploads.splice(0)) resumeUpload();
    },
  };
}
