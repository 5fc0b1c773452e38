import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Services } from '@lichthof/functions/services/services';
import { backendSettings } from '@test/backendSettings';

type Documents = Map<string, DocumentData>;

/** Returns the documents of the collections directly under `parent`, by path. */
export async function readChildDocuments(parent: Firestore | DocumentReference): Promise<Documents> {
  const snapshots = await Promise.all((await parent.listCollections()).map((collection) => collection.get()));
  return new Map(
    snapshots.flatMap(({ docs }) => docs.map((document) => [document.ref.path, document.data()] as const)),
  );
}

/** Returns the documents of every collection and of their subcollections, by path. */
async function readAllDocuments(firestore: Firestore): Promise<Documents> {
  const documents = await readChildDocuments(firestore);
  const children = await Promise.all(
    [...documents.keys()].map((parentPath) => readChildDocuments(firestore.doc(parentPath))),
  );
  return new Map([documents, ...children].flatMap((entries) => [...entries]));
}

/** Returns every file of the file store, by path. */
export function readAllFiles({ auth }: Services): Map<string, Buffer> {
  const directory = path.join(backendSettings.dataDirectory, 'files', auth.app.options.projectId!);
  const entries = existsSync(directory) ? readdirSync(directory, { recursive: true, withFileTypes: true }) : [];
  const filePaths = entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
  return new Map(filePaths.map((filePath) => [path.relative(directory, filePath), readFileSync(filePath)]));
}

/** Returns every file and document but the rate counters, which also count refused requests. */
export async function readStoredState(services: Services) {
  const documents = [...(await readAllDocuments(services.firestore))].filter(
    ([documentPath]) => !documentPath.startsWith('rateCounters/'),
  );
  return { documents: new Map(documents), filePaths: [...readAllFiles(services).keys()] };
}

/** Returns the paths of the documents and files that contain one of `texts`, in any letter case. */
export async function findStoredTexts(services: Services, texts: string[]): Promise<string[]> {
  const documents = [...(await readAllDocuments(services.firestore))].map(
    ([key, fields]) => [key, JSON.stringify(fields)] as const,
  );
  return [...documents, ...readAllFiles(services)]
    .filter(([, content]) => texts.some((text) => content.toString().toLowerCase().includes(text.toLowerCase())))
    .map(([storedPath]) => storedPath);
}
