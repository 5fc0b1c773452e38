import { combineValues, testQueryIndexes } from '@test/backend/queryIndexes';
import { MARKET_SORTS, type MarketFilter } from './filters';
import * as queries from './queries';

const marketFilters = combineValues<MarketFilter>({
  institutionId: [undefined, 'tum'],
  city: [undefined, 'München'],
  category: [undefined, 'books'],
  mode: [undefined, 'auction'],
  sort: [...MARKET_SORTS],
});

testQueryIndexes(queries, {
  getMarketQuery: marketFilters.map((filter) => [filter]),
  getSellerListingsQuery: [['seller']],
  getOwnListingsQuery: [['seller']],
  getBidderAuctionsQuery: [['bidder']],
  getDueAuctionsQuery: [[0]],
  getPendingChatsQuery: [[]],
  getBidHistoryQuery: [[{ id: 'listing', round: 1 }]],
  getAllBidsQuery: [['listing']],
});
