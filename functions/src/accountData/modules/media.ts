import type { Media } from '@lichthof/domain/media/media';
import { createDeleteAllStep, createExportSection, type DataModule } from '@lichthof/functions/accountData/dataModule';

export const mediaData: DataModule = {
  exportSections: {
    files: createExportSection<Media>('media', [
      'id',
      'kind',
      'fileName',
      'contentType',
      'byteCount',
      'attachedTo',
      'createdAtMs',
    ]),
  },
  // The `onMediaDeleted` trigger removes the stored files.
  deletionSteps: [createDeleteAllStep('media')],
};
