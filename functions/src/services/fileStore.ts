export interface FileStore {
  put(path: string, bytes: Buffer, contentType: string): Promise<void>;
  /** Resolves to null if no file exists at `path`. */
  get(path: string): Promise<Buffer | null>;
  /** Succeeds if no file exists at `path`. */
  remove(path: string): Promise<void>;
}
