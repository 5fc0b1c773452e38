import type { ListingFields } from '@lichthof/domain/market/listingForm';
import { createDraftStore, type DraftContent } from './createDraftStore';

export type ListingContent = DraftContent<ListingFields>;

export const listingDrafts = createDraftStore<ListingFields>(
  'listingDrafts',
  ({ title, description, price, startPrice, wants }) =>
    [title, description, price, startPrice, wants].every((text) => text === ''),
);
