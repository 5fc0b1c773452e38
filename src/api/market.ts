import type { BidRequest } from '@lichthof/domain/market/auctions';
import type { ListingActionRequest } from '@lichthof/domain/market/listingActions';
import type { ListingRequest } from '@lichthof/domain/market/listings';
import type { Backend } from '@/services/backend';
import { callFunction, callIdempotentFunction } from './callFunction';

export async function createListing(backend: Backend, request: ListingRequest): Promise<void> {
  await callFunction(backend, 'createListing', request);
}

export async function updateListing(backend: Backend, request: ListingRequest): Promise<void> {
  await callFunction(backend, 'updateListing', request);
}

export async function relistListing(backend: Backend, request: ListingRequest): Promise<void> {
  await callFunction(backend, 'relistListing', request);
}

export async function changeListingState(backend: Backend, request: ListingActionRequest): Promise<void> {
  await callFunction(backend, 'changeListingState', request);
}

export async function placeBid(backend: Backend, request: BidRequest): Promise<void> {
  await callIdempotentFunction(backend, 'placeBid', request);
}

export async function closeAuction(backend: Backend, listingId: string): Promise<void> {
  await callFunction(backend, 'closeAuction', { listingId });
}
