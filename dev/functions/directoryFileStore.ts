import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from '@lichthof/functions/services/fileStore';

export function createDirectoryFileStore(directory: string): FileStore {
  return {
    async put(filePath, bytes) {
      const absolutePath = path.join(directory, filePath);
      await mkdir(path.dirname(absolutePath), { recursive: true });
      await writeFile(absolutePath, bytes);
    },
    async get(filePath) {
      const absolutePath = path.join(directory, filePath);
      return existsSync(absolutePath) ? readFile(absolutePath) : null;
    },
    remove: (filePath) => rm(path.join(directory, filePath), { force: true }),
  };
}
