import type { MediaSize, UploadKind } from '@lichthof/domain/media/media';
import type { LocalFile } from './deviceFiles';

export interface MediaStore {
  /** Resolves to the key of the stored file. Rejects with a `RefusalError` if the server does not accept it. */
  upload(file: LocalFile, kind: UploadKind, onProgress: (fraction: number) => void): Promise<string>;
  /** A request to the URL needs the member's ID token. */
  urlFor(key: string, size?: MediaSize): string;
  remove(key: string): Promise<void>;
}
