import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { MemberReferenceName } from '@lichthof/domain/accountData/memberReferences';
import { getMemberDocumentsQuery } from '@lichthof/domain/accountData/queries';
import type { User } from '@lichthof/domain/accounts/users';
import { deleteAll, forEachPage, readPages } from '@lichthof/functions/core/firestore';
import type { Services } from '@lichthof/functions/services/services';

/** Yields the records of one array in the export file. */
export type ExportSection = (firestore: Firestore, user: User) => AsyncIterable<object>;

/**
 * Must be idempotent, and must take each document that it has processed out of its own query.
 * A run that follows a crash then continues with the remaining documents and needs no cursor.
 */
export type DeletionStep = (services: Services, user: User) => Promise<void>;

/** What one feature stores about a member. */
export interface DataModule {
  /** Each key is a key of the export file. */
  exportSections: Record<string, ExportSection>;
  /** Run in this order. */
  deletionSteps: DeletionStep[];
}

/** Includes the fields that only some variants of a union have. */
type FieldName<Item> = Item extends unknown ? keyof Item & string : never;

export function pickFields<Item extends object>(item: Item, fieldNames: FieldName<Item>[]): object {
  const allowedNames = new Set<string>(fieldNames);
  return Object.fromEntries(Object.entries(item).filter(([name]) => allowedNames.has(name)));
}

/** `fieldNames` is an allowlist, so a field that a feature adds later cannot expose another member's data. */
export function createExportSection<Item extends object>(
  referenceName: MemberReferenceName,
  fieldNames: FieldName<Item>[],
  isIncluded: (item: Item) => boolean = () => true,
): ExportSection {
  return async function* readRecords(firestore, user) {
    for await (const documents of readPages<Item>(firestore, getMemberDocumentsQuery(referenceName, user.id))) {
      const items = documents.map((document) => document.data()).filter(isIncluded);
      yield* items.map((item) => pickFields(item, fieldNames));
    }
  };
}

export function createDeleteAllStep(referenceName: MemberReferenceName): DeletionStep {
  return ({ firestore }, user) => deleteAll(firestore, getMemberDocumentsQuery(referenceName, user.id));
}

type Processor<Input> = (services: Services, user: User, input: Input) => Promise<unknown>;

export function createPageStep<Item>(
  referenceName: MemberReferenceName,
  processPage: Processor<QueryDocumentSnapshot<Item>[]>,
): DeletionStep {
  return (services, user) =>
    forEachPage<Item>(services.firestore, getMemberDocumentsQuery(referenceName, user.id), (documents) =>
      processPage(services, user, documents),
    );
}

/** Processes the documents of a page concurrently, so two of them must not write to the same document. */
export function createConcurrentStep(
  referenceName: MemberReferenceName,
  processDocument: Processor<string>,
): DeletionStep {
  return createPageStep(referenceName, (services, user, documents) =>
    Promise.all(documents.map(({ id }) => processDocument(services, user, id))),
  );
}

/** Processes one document at a time, for documents whose transactions would contend for the lock of a shared parent. */
export function createSequentialStep(
  referenceName: MemberReferenceName,
  processDocument: Processor<string>,
): DeletionStep {
  return createPageStep(referenceName, async (services, user, documents) => {
    for (const { id } of documents) await processDocument(services, user, id);
  });
}
