import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { getSavedListingPath } from '@lichthof/domain/saved/savedListings';
import type { SearchCriteria } from '@lichthof/domain/saved/savedSearches';
import type { Backend } from '@/services/backend';
import { callFunction } from './callFunction';

export function createSavedListing({ firestore }: Backend, userId: string, listingId: string): Promise<void> {
  return setDoc(doc(firestore, getSavedListingPath(userId, listingId)), {
    userId,
    listingId,
    savedAt: serverTimestamp(),
  });
}

export function deleteSavedListing({ firestore }: Backend, userId: string, listingId: string): Promise<void> {
  return deleteDoc(doc(firestore, getSavedListingPath(userId, listingId)));
}

export async function saveSearch(backend: Backend, criteria: SearchCriteria): Promise<void> {
  await callFunction(backend, 'saveSearch', criteria);
}

export function deleteSavedSearch({ firestore }: Backend, id: string): Promise<void> {
  return deleteDoc(doc(firestore, 'savedSearches', id));
}
