import type { SearchType } from '@lichthof/domain/search/search';
import type { DocumentTrigger, Feature } from '@lichthof/functions/core/feature';
import { syncIndexEntry } from './indexing';
import { searchContent } from './searchContent';
import { SEARCH_SOURCES } from './sources';

function createIndexTrigger(type: SearchType, collection = SEARCH_SOURCES[type].collection): DocumentTrigger {
  return { collection, event: 'written', run: ({ firestore }, itemId) => syncIndexEntry(firestore, type, itemId) };
}

export const searchFeature: Feature = {
  operations: { searchContent },
  triggers: {
    indexPost: createIndexTrigger('post'),
    indexListing: createIndexTrigger('listing'),
    indexProject: createIndexTrigger('project'),
    indexPoll: createIndexTrigger('poll'),
    indexUser: createIndexTrigger('user'),
    indexUserSettings: createIndexTrigger('user', 'settings'),
  },
};
