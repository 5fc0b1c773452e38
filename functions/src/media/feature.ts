import type { Feature } from '@lichthof/functions/core/feature';
import { deleteMedia, deleteStoredFiles, purgeUnattachedUploads } from './deleteMedia';
import { getMedia } from './getMedia';
import { uploadMedia } from './uploadMedia';

export const mediaFeature: Feature = {
  operations: { deleteMedia },
  httpHandlers: { uploadMedia, getMedia },
  triggers: { onMediaDeleted: { collection: 'media', event: 'deleted', run: deleteStoredFiles } },
  scheduledJobs: { purgeUnattachedUploads: { schedule: 'every day 02:30', run: purgeUnattachedUploads } },
  runtimeOptions: {
    uploadMedia: { memory: '2GiB', concurrency: 4 },
    getMedia: { memory: '1GiB', concurrency: 40 },
  },
};
