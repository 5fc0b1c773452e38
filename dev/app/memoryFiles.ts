import { randomUUID } from 'expo-crypto';
import type { DeviceFiles } from '@/services/deviceFiles';

/** Keeps files in memory, for the browser preview and for tests. `shareFile` stands in for the share sheet. */
export function createMemoryFiles(shareFile: (blob: Blob, fileName: string) => unknown): DeviceFiles {
  const files = new Map<string, { uri: string; blob: Blob }>();

  return {
    async save(uri) {
      const id = randomUUID();
      const blob = await (await fetch(uri)).blob();
      files.set(id, { uri, blob });
      return { id, byteCount: blob.size };
    },
    getUri: (id) => files.get(id)?.uri ?? '',
    exists: (id) => files.has(id),
    remove: (id) => void files.delete(id),
    removeTemporary: () => undefined,
    clear: () => files.clear(),
    async upload(id, url, headers, onProgress) {
      const response = await fetch(url, { method: 'POST', headers, body: files.get(id)?.blob });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
    async shareDownload(url, headers, { fileName }) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}.`);
      shareFile(await response.blob(), fileName);
    },
    async shareBase64(base64, { fileName, contentType }) {
      const response = await fetch(`data:${contentType};base64,${base64}`);
      shareFile(await response.blob(), fileName);
    },
  };
}
