import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DeviceFiles, SharedFile } from './deviceFiles';

const SAVED_DIRECTORY_NAME = 'attachments';
// Stays below the limit of 255 bytes per file name for characters of 4 bytes.
const FILE_NAME_MAX_LENGTH = 60;

function getSavedFile(id: string): File {
  return new File(Paths.document, SAVED_DIRECTORY_NAME, id);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The share sheet selects apps by extension, so the extension comes from the verified type, not from the name. */
function getShareableName(fileName: string, contentType: string): string {
  const baseName = fileName.replace(/\.\w{1,5}$/, '').replace(/[^\p{L}\p{N} _-]/gu, '_');
  return `${Array.from(baseName).slice(0, FILE_NAME_MAX_LENGTH).join('') || 'Lichthof'}.${contentType.split('/')[1]}`;
}

async function shareFile({ fileName, contentType }: SharedFile, writeContent: (file: File) => unknown): Promise<void> {
  const file = new File(Paths.cache, 'downloads', getShareableName(fileName, contentType));
  file.parentDirectory.create({ idempotent: true });
  await writeContent(file);
  await shareAsync(file.uri, { mimeType: contentType, dialogTitle: fileName });
}

export const phoneFiles: DeviceFiles = {
  async save(sourceUri) {
    const id = randomUUID();
    const file = getSavedFile(id);
    file.parentDirectory.create({ idempotent: true });
    await new File(sourceUri).copy(file);
    return { id, byteCount: file.size };
  },
  getUri: (id) => getSavedFile(id).uri,
  exists: (id) => getSavedFile(id).exists,
  remove: (id) => deleteIfPresent(getSavedFile(id)),
  removeTemporary(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },
  clear() {
    deleteIfPresent(new Directory(Paths.document, SAVED_DIRECTORY_NAME));
    // The pickers and the image manipulator leave their copies in subdirectories of the cache.
    for (const name of ['downloads', 'ImagePicker', 'ImageManipulator', 'DocumentPicker']) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },
  upload: (id, url, headers, onProgress) =>
    getSavedFile(id).upload(url, {
      httpMethod: 'POST',
      headers,
      // A background session waits for connectivity instead of reporting the failure.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
  shareDownload: (url, headers, sharedFile) =>
    shareFile(sharedFile, (file) => File.downloadFileAsync(url, file, { headers, idempotent: true })),
  shareBase64: (base64, sharedFile) => shareFile(sharedFile, (file) => file.write(base64, { encoding: 'base64' })),
};
