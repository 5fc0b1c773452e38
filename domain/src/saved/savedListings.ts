/** The document `savedListings/{userId}_{listingId}`. It copies nothing from the listing, so a deletion leaves no trace. */
export interface SavedListing {
  id: string;
  userId: string;
  listingId: string;
  /** Null until the server has confirmed the write. */
  savedAtMs: number | null;
}

export function getSavedListingPath(userId: string, listingId: string): string {
  return `savedListings/${userId}_${listingId}`;
}
