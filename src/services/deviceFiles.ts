import type { Attachment } from '@lichthof/domain/media/media';

/** A picked file in the app's document directory. It holds no URI, because iOS moves that directory on an update. */
export interface LocalFile extends Pick<Attachment, 'contentType' | 'fileName' | 'byteCount' | 'aspectRatio'> {
  id: string;
}

type Headers = Record<string, string>;

export interface SharedFile {
  fileName: string;
  contentType: string;
}

export interface DeviceFiles {
  /** Copies `sourceUri` to storage that the system does not purge. */
  save(sourceUri: string): Promise<{ id: string; byteCount: number }>;
  getUri(id: string): string;
  exists(id: string): boolean;
  remove(id: string): void;
  /** Deletes the copy that a picker or converter left in the cache directory. It ignores any other `uri`. */
  removeTemporary(uri: string): void;
  /** Deletes every saved and downloaded file. */
  clear(): void;
  /** Posts the bytes of a file. It resolves for every HTTP status. */
  upload(
    id: string,
    url: string,
    headers: Headers,
    onProgress: (fraction: number) => void,
  ): Promise<{ status: number; body: string }>;
  /** Downloads `url` and opens the system's share sheet for it. */
  shareDownload(url: string, headers: Headers, file: SharedFile): Promise<void>;
  /** Writes the bytes that `base64` encodes to a file and opens the system's share sheet for it. */
  shareBase64(base64: string, file: SharedFile): Promise<void>;
}
