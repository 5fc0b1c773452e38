import { expect, it } from 'vitest';
import { getAllowedActions } from './listingActions';
import type { Auction } from './listings';

it('allows only the withdrawal of a running auction with bids', () => {
  expect(getAllowedActions({ mode: 'auction', state: 'active', bidCount: 2 } as Auction)).toEqual(['withdraw']);
});
