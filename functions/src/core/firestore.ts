import {
  FieldPath,
  GrpcStatus,
  type DocumentReference,
  type Firestore,
  type FirestoreDataConverter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type { QuerySpec } from '@lichthof/domain/core/querySpec';
import {
  fromStoredFields,
  getStoredFieldName,
  toStoredFields,
  toStoredValue,
} from '@lichthof/domain/core/storedFields';

const BACKLOG_PAGE_SIZE = 200;

function createConverter<Item>(): FirestoreDataConverter<Item> {
  return {
    toFirestore: (item: unknown) => toStoredFields(item as object),
    fromFirestore: (snapshot) => fromStoredFields<Item>(snapshot.id, snapshot.data()),
  };
}

/**
 * Returns a reference that reads and creates the domain type `Item`.
 * Firestore does not pass `update` through a converter, so wrap changes to time fields in `toStoredFields`.
 */
export function getDocumentRef<Item>(firestore: Firestore, collection: string, id: string): DocumentReference<Item> {
  return firestore.collection(collection).doc(id).withConverter(createConverter<Item>());
}

export function buildQuery<Item>(firestore: Firestore, spec: QuerySpec, maxCount: number): Query<Item> {
  let query: Query<Item> = firestore.collection(spec.collection).withConverter(createConverter<Item>());
  for (const [field, operator, value] of spec.filters) {
    query = query.where(getStoredFieldName(field), operator, toStoredValue(field, value));
  }
  if (spec.orderBy) query = query.orderBy(getStoredFieldName(spec.orderBy[0]), spec.orderBy[1]);
  return query.orderBy(FieldPath.documentId(), spec.orderBy?.[1] ?? 'asc').limit(maxCount);
}

export async function fetchItems<Item>(firestore: Firestore, spec: QuerySpec, maxCount: number): Promise<Item[]> {
  const snapshot = await buildQuery<Item>(firestore, spec, maxCount).get();
  return snapshot.docs.map((document) => document.data());
}

/** Yields consecutive pages until the query is exhausted, so memory use stays constant. */
export async function* readPages<Item>(
  firestore: Firestore,
  spec: QuerySpec,
  pageSize = BACKLOG_PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot<Item>[]> {
  const query = buildQuery<Item>(firestore, spec, pageSize);
  let page = await query.get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

export async function forEachPage<Item>(
  firestore: Firestore,
  spec: QuerySpec,
  processPage: (documents: QueryDocumentSnapshot<Item>[]) => Promise<unknown>,
): Promise<void> {
  for await (const documents of readPages<Item>(firestore, spec)) await processPage(documents);
}

export function deleteAll(firestore: Firestore, spec: QuerySpec): Promise<void> {
  return forEachPage(firestore, spec, (documents) => {
    const batch = firestore.batch();
    for (const document of documents) batch.delete(document.ref);
    return batch.commit();
  });
}

export function hasErrorCode(error: unknown, code: GrpcStatus): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** Returns false, and changes nothing, if the document exists. */
export async function createIfMissing<Item>(ref: DocumentReference<Item>, item: Item): Promise<boolean> {
  try {
    await ref.create(item);
    return true;
  } catch (error) {
    if (hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
}

/** A `catch` handler for a write whose target may have been deleted or changed since it was read. */
export function ignoreStaleTarget(error: unknown): void {
  if (!hasErrorCode(error, GrpcStatus.NOT_FOUND) && !hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION)) throw error;
}
