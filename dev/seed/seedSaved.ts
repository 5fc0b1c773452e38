import { randomUUID } from 'node:crypto';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import { getSavedListingPath } from '@lichthof/domain/saved/savedListings';
import type { SearchCriteria } from '@lichthof/domain/saved/savedSearches';
import { notifySavedSearches } from '@lichthof/functions/saved/notifySavedSearches';
import { saveSearch } from '@lichthof/functions/saved/saveSearch';
import { requireOk } from './actors';
import type { SeedContext } from './seedContext';
import { findListingId } from './seedMarket';

const ANALYSIS_TITLE = 'Analysis 1 + 2 von Forster';
const SAVED_TITLES = [
  'Cityrad mit Korb',
  'Architektenlampe aus Metall',
  'Zeichenset fürs erste Semester',
  'Bürostuhl, höhenverstellbar',
];
const SAVED_SEARCHES: SearchCriteria[] = [
  { query: 'Kühlschrank', filter: { city: 'Berlin' } },
  { query: 'Grafiktablett', filter: { category: 'tech', mode: 'fixed' } },
  { query: 'Analysis Forster', filter: { city: 'Berlin', category: 'books' } },
];

export async function seedSaved({ services, members: { lena } }: SeedContext): Promise<void> {
  const { firestore, clock } = services;
  const savedIds = await Promise.all(SAVED_TITLES.map((title) => findListingId(services, title)));
  const deletedListingId = randomUUID();
  for (const [index, listingId] of [...savedIds, deletedListingId].entries()) {
    const fields = { userId: lena.userId, listingId, savedAtMs: clock.getTimeMs() - index * MINUTE_MS };
    await firestore.doc(getSavedListingPath(lena.userId, listingId)).set(toStoredFields(fields));
  }
  for (const criteria of SAVED_SEARCHES) await requireOk(saveSearch(services, lena, criteria));
  await notifySavedSearches(services, await findListingId(services, ANALYSIS_TITLE));
}
