import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import {
  getInstitutionSummary,
  type Institution,
  type InstitutionSummary,
} from '@lichthof/domain/accounts/institutions';
import {
  getSavedSearchIds,
  getSearchMatchKey,
  isSameSearch,
  SAVED_SEARCH_MAX_COUNT,
  saveSearchRequestSchema,
  type SavedSearch,
  type SaveSearchResult,
} from '@lichthof/domain/saved/savedSearches';
import { getDocumentRef } from '@lichthof/functions/core/firestore';
import { defineOperation } from '@lichthof/functions/core/operation';

function getSavedSearchRef(firestore: Firestore, id: string): DocumentReference<SavedSearch> {
  return getDocumentRef(firestore, 'savedSearches', id);
}

async function fetchInstitution(firestore: Firestore, id: string): Promise<InstitutionSummary | null> {
  const institution = (await getDocumentRef<Institution>(firestore, 'institutions', id).get()).data();
  return institution ? getInstitutionSummary(institution) : null;
}

/** Saving a search that the member already has changes nothing, which makes the request idempotent. */
export const saveSearch = defineOperation(
  { schema: saveSearchRequestSchema },
  async ({ firestore, clock }, user, criteria): Promise<SaveSearchResult> => {
    const { institutionId } = criteria.filter;
    const institution = institutionId === undefined ? null : await fetchInstitution(firestore, institutionId);
    if (institutionId !== undefined && !institution) return { status: 'notFound' };

    return firestore.runTransaction(async (transaction): Promise<SaveSearchResult> => {
      const snapshots = await transaction.getAll(
        ...getSavedSearchIds(user.id).map((id) => getSavedSearchRef(firestore, id)),
      );
      const savedSearches = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
      if (savedSearches.some((search) => isSameSearch(search, criteria))) return { status: 'ok' };
      const unusedRef = snapshots.find((snapshot) => !snapshot.exists)?.ref;
      if (!unusedRef) return { status: 'tooManySavedSearches', limit: SAVED_SEARCH_MAX_COUNT };

      transaction.create(unusedRef, {
        ...criteria,
        id: unusedRef.id,
        userId: user.id,
        institution,
        matchKey: getSearchMatchKey(criteria),
        createdAtMs: clock.getTimeMs(),
      });
      return { status: 'ok' };
    });
  },
);
