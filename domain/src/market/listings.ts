import { z } from 'zod/v3';
import type { Profile } from '@lichthof/domain/accounts/users';
import { newIdSchema } from '@lichthof/domain/core/ids';
import type { NotFoundResult, OkResult } from '@lichthof/domain/core/results';
import { createLineSchema, createTextSchema, titleSchema } from '@lichthof/domain/core/text';
import { createMediaKeysSchema, type Attachment, type UploadExpiredResult } from '@lichthof/domain/media/media';
import { amountCentsSchema, positiveCentsSchema } from './amounts';

export const LISTING_CATEGORIES = ['books', 'tech', 'materials', 'furniture', 'other'] as const;
export const LISTING_CONDITIONS = ['new', 'good', 'used'] as const;
export const LISTING_MODES = ['fixed', 'auction', 'swap'] as const;
export type ListingCategory = (typeof LISTING_CATEGORIES)[number];
export type ListingCondition = (typeof LISTING_CONDITIONS)[number];
export type ListingMode = (typeof LISTING_MODES)[number];

export const LISTING_DESCRIPTION_MAX_LENGTH = 5000;
export const LISTING_PHOTO_MAX_COUNT = 6;
export const WANTS_MAX_LENGTH = 200;
const CITY_MAX_LENGTH = 100;

export const wantsSchema = createLineSchema({ min: 1, max: WANTS_MAX_LENGTH });

/** Describes the item, whatever the mode. */
export const itemSchema = z.object({
  title: titleSchema,
  description: createTextSchema({ min: 0, max: LISTING_DESCRIPTION_MAX_LENGTH }),
  category: z.enum(LISTING_CATEGORIES, { message: 'categoryRequired' }),
  condition: z.enum(LISTING_CONDITIONS),
  /** Defaults to the city of the seller's institution. */
  city: createLineSchema({ min: 1, max: CITY_MAX_LENGTH }).optional(),
});

const contentSchema = itemSchema
  .extend({
    /** The first photo is the cover. */
    photoKeys: createMediaKeysSchema(LISTING_PHOTO_MAX_COUNT).refine((keys) => keys.length > 0, 'photoRequired'),
    id: newIdSchema,
  })
  .strict();

/** The request of `createListing`, `updateListing` and `relistListing`. */
export const listingRequestSchema = z.discriminatedUnion('mode', [
  contentSchema.extend({
    mode: z.literal('fixed'),
    priceCents: amountCentsSchema,
    isNegotiable: z.boolean().default(false),
  }),
  contentSchema.extend({
    mode: z.literal('auction'),
    startCents: positiveCentsSchema,
    incrementCents: positiveCentsSchema,
    endsAtMs: z.number().int(),
  }),
  contentSchema.extend({ mode: z.literal('swap'), wants: wantsSchema }),
]);
export type ListingRequest = z.infer<typeof listingRequestSchema>;

export interface ListingLockedResult {
  status: 'listingHasBids' | 'listingClosed';
}
export type SaveListingResult =
  OkResult | NotFoundResult | UploadExpiredResult | ListingLockedResult | { status: 'auctionEndOutOfRange' };

/** The fields that the server maintains for every mode. */
export interface ListingRecord {
  sellerId: string;
  seller: Profile;
  institutionId: string;
  city: string;
  photos: Attachment[];
  state: 'active' | 'ended' | 'sold' | 'withdrawn';
  /** A reserved listing stays active and visible. */
  isReserved: boolean;
  /** Increases when the item is listed again, which separates the new bids from the earlier ones. */
  round: number;
  hidden: boolean;
  createdAtMs: number;
}

interface PriceSortKey {
  /** The fixed price, the high bid or the start price. A swap has none, so a price order omits it. */
  sortCents: number;
}

interface Bidding {
  bidCount: number;
  bidderIds: string[];
  highBidCents: number | null;
  highBidderId: string | null;
  winnerId: string | null;
  /** True from the choice of a winner until the chat between seller and winner exists. */
  isChatPending: boolean;
}

type ListingOfMode<Mode extends ListingMode> = Extract<ListingRequest, { mode: Mode }> & ListingRecord;
export type Auction = ListingOfMode<'auction'> & PriceSortKey & Bidding;
export type Listing = (ListingOfMode<'fixed'> & PriceSortKey) | Auction | ListingOfMode<'swap'>;

/** Returns a listing without bids. */
export function buildListing(request: ListingRequest, record: ListingRecord): Listing {
  if (request.mode === 'swap') return { ...request, ...record };
  if (request.mode === 'fixed') return { ...request, ...record, sortCents: request.priceCents };
  return {
    ...request,
    ...record,
    sortCents: request.startCents,
    bidCount: 0,
    bidderIds: [],
    highBidCents: null,
    highBidderId: null,
    winnerId: null,
    isChatPending: false,
  };
}

/** Returns the members who have a bid on `listing` that can still win. */
export function getOpenBidderIds(listing: Listing): string[] {
  return listing.mode === 'auction' && listing.state === 'active' ? listing.bidderIds : [];
}

/** Returns why `listing` cannot be edited, or null if it can. */
export function getEditRefusal(listing: Listing): ListingLockedResult | null {
  if (listing.state !== 'active') return { status: 'listingClosed' };
  return getOpenBidderIds(listing).length > 0 ? { status: 'listingHasBids' } : null;
}
