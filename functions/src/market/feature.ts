import { LOW_LATENCY_OPTIONS, type Feature } from '@lichthof/functions/core/feature';
import { closeAuction, closeDueAuctions } from './closeAuction';
import { changeListingState, deleteListingBids } from './listingState';
import { placeBid } from './placeBid';
import { createListing, relistListing, updateListing } from './saveListing';

export const marketFeature: Feature = {
  operations: { createListing, updateListing, relistListing, changeListingState, placeBid, closeAuction },
  triggers: { onListingDeleted: { collection: 'listings', event: 'deleted', run: deleteListingBids } },
  scheduledJobs: { closeDueAuctions: { schedule: 'every 1 minutes', run: closeDueAuctions } },
  runtimeOptions: { placeBid: LOW_LATENCY_OPTIONS },
};
