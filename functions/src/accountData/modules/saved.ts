import type { SavedListing } from '@lichthof/domain/saved/savedListings';
import type { SavedSearch } from '@lichthof/domain/saved/savedSearches';
import { createDeleteAllStep, createExportSection, type DataModule } from '@lichthof/functions/accountData/dataModule';

export const savedData: DataModule = {
  exportSections: {
    savedListings: createExportSection<SavedListing>('savedListings', ['listingId', 'savedAtMs']),
    savedSearches: createExportSection<SavedSearch>('savedSearches', ['query', 'filter', 'createdAtMs']),
  },
  deletionSteps: [createDeleteAllStep('savedSearches'), createDeleteAllStep('savedListings')],
};
