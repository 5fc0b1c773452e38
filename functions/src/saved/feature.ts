import type { Feature } from '@lichthof/functions/core/feature';
import { notifySavedSearches } from './notifySavedSearches';
import { saveSearch } from './saveSearch';

export const savedFeature: Feature = {
  operations: { saveSearch },
  triggers: { onListingCreated: { collection: 'listings', event: 'created', run: notifySavedSearches } },
};
