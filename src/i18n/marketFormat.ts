import { formatCents } from '@lichthof/domain/core/money';
import { DAY_MS, SECOND_MS } from '@lichthof/domain/core/time';
import type { Auction, Listing } from '@lichthof/domain/market/listings';
import { formatRemainingTime, getLanguageTag } from './format';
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

export function formatBidCount({ bidCount }: Auction): string {
  return bidCount === 0 ? i18n.t('market.auction.noBids') : i18n.t('market.auction.bidCount', { count: bidCount });
}

/** Names what the current price of `auction` is. */
export function getAuctionPriceLabel({ winnerId, bidCount }: Auction): string {
  if (winnerId !== null) return i18n.t('market.auction.winningBid');
  return i18n.t(bidCount === 0 ? 'market.auction.startPrice' : 'market.auction.highBid');
}

/** Returns null for a listing that is simply on offer. */
export function getStateLabel({ hidden, state, isReserved, mode }: Listing): string | null {
  if (hidden) return i18n.t('market.states.hidden');
  if (state === 'active') return isReserved ? i18n.t('market.states.reserved') : null;
  return i18n.t(`market.states.${state === 'sold' && mode === 'swap' ? 'swapped' : state}`);
}

/** Formats "2 days 3 h", then "02:14:08" on the last day, and "5:00" in the last hour. It rounds up to reach 0:00 at the end. */
export function formatCountdown(remainingMs: number): string {
  if (remainingMs >= DAY_MS) return formatRemainingTime(remainingMs);
  const totalSeconds = Math.ceil(Math.max(0, remainingMs) / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${padDigits(hours)}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
