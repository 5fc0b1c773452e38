import Store from 'lucide-react-native/icons/store';
import type { Listing } from '@lichthof/domain/market/listings';
import { FORM_OPTIONS, type Routes, type Tab } from './routeTypes';

export interface MarketParams {
  ListingDetail: { listingId: string };
  CreateListing: { draftId: string } | undefined;
  EditListing: { listing: Listing };
  BidHistory: { listingId: string };
  OwnMarket: undefined;
}

export const MARKET_TAB: Tab = {
  name: 'Market',
  titleKey: 'market.tab',
  icon: Store,
  getComponent: () => require('@/screens/market/MarketScreen').MarketScreen,
};

export const MARKET_ROUTES: Routes<MarketParams> = {
  ListingDetail: { getComponent: () => require('@/screens/market/ListingDetailScreen').ListingDetailScreen },
  CreateListing: {
    getComponent: () => require('@/screens/market/CreateListingScreen').CreateListingScreen,
    options: FORM_OPTIONS,
  },
  EditListing: {
    getComponent: () => require('@/screens/market/EditListingScreen').EditListingScreen,
    options: FORM_OPTIONS,
  },
  BidHistory: { getComponent: () => require('@/screens/market/BidHistoryScreen').BidHistoryScreen },
  OwnMarket: { getComponent: () => require('@/screens/market/OwnMarketScreen').OwnMarketScreen },
};
