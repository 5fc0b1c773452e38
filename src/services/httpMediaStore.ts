import { httpsCallable } from 'firebase/functions';
import { FILE_NAME_HEADER } from '@lichthof/domain/media/media';
import { getAuthorizationHeaders, type Backend } from './backend';
import type { DeviceFiles } from './deviceFiles';
import type { MediaStore } from './mediaStore';
import { RefusalError } from './refusalError';

const REFUSAL_STATUS_CODES = [413, 415, 429];

export function createHttpMediaStore(backend: Backend, deviceFiles: DeviceFiles, functionsOrigin: string): MediaStore {
  return {
    async upload(file, kind, onProgress) {
      if (!deviceFiles.exists(file.id)) throw new RefusalError({ status: 'fileMissing' });
      const headers = {
        ...(await getAuthorizationHeaders(backend)),
        'Content-Type': file.contentType,
        [FILE_NAME_HEADER]: encodeURIComponent(file.fileName),
      };
      const url = `${functionsOrigin}/uploadMedia?kind=${kind}`;
      const { status, body } = await deviceFiles.upload(file.id, url, headers, onProgress);
      if (REFUSAL_STATUS_CODES.includes(status)) throw new RefusalError(JSON.parse(body));
      if (status !== 200) throw new Error(`uploadMedia failed with status ${status}.`);
      const { key }: { key: string } = JSON.parse(body);
      return key;
    },
    urlFor: (key, size = 'original') => `${functionsOrigin}/getMedia?key=${key}&size=${size}`,
    async remove(key) {
      await httpsCallable(backend.functions, 'deleteMedia')({ key });
    },
  };
}
