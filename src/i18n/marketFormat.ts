import { formatCents } from '@lichthof/domain/core/money';
import type { Auction, Listing } from '@lichthof/domain/market/listings';
import { getLanguageTag } from './format';
import { getLocale, i18n } from './i18n';

export function formatAmount(amountCents: number, { isCompact = false } = {}): string {
  return formatCents(amountCents, getLocale(), { isCompact });
}

/** Formats an amount for a text input, without currency and thousands separators. */
export function formatAmountInput(amountCents: number): string {
  return (amountCents / 100).toLocaleString(getLanguageTag(), { minimumFractionDigits: 2, useGrouping: false });
}

/** Returns the current price, or the word that replaces it for a gift or a swap. */
export function formatPrice(listing: Listing, options?: { isCompact: boolean }): string {
  if (listing.mode === 'swap') return i18n.t('market.modes.swap');
  return listing.sortCents === 0 ? i18n.t('market.free') : formatAmount(listing.sortCents, options);
}

/** A gift is not negotiable, whatever the seller has chosen. */
export function hasNegotiablePrice(listing: Listing): boolean {
  return listing.mode === 'fixed' && listing.isNegotiable && listing.priceCents > 0;
}

export function formatBidCount({ bidCount }: Auction): string {
  return bidCount === 0 ? i18n.t('auctions.noBids') : i18n.t('auctions.bidCount', { count: bidCount });
}

/** Names what the current price of `auction` is. */
export function getAuctionPriceLabel({ winnerId, bidCount }: Auction): string {
  if (winnerId !== null) return i18n.t('auctions.winningBid');
  return i18n.t(bidCount === 0 ? 'auctions.startPrice' : 'auctions.highBid');
}

/** Returns null for a listing that is simply on offer. */
export function getStateLabel({ hidden, state, isReserved, mode }: Listing): string | null {
  if (hidden) return i18n.t('market.states.hidden');
  if (state === 'active') return isReserved ? i18n.t('market.states.reserved') : null;
  return i18n.t(`market.states.${state === 'sold' && mode === 'swap' ? 'swapped' : state}`);
}
