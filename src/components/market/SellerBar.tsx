import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getOpenBidderIds, type Listing } from '@lichthof/domain/market/listings';
import { BarButton, ChatButton, ListingActionBar } from './ListingActionBar';
import type { SellerAction } from './useSellerActions';

/** Returns the winner of an auction that the seller has not yet marked as sold. */
function getHandoverPartnerId(listing: Listing): string | null {
  return listing.mode === 'auction' && listing.state === 'ended' ? listing.winnerId : null;
}

/** Returns the actions that get a button, the main one last. The menu holds all of them. */
function getBarActionNames(listing: Listing): SellerAction['name'][] {
  if (listing.hidden) return ['delete'];
  if (listing.state === 'active') return getOpenBidderIds(listing).length > 0 ? ['withdraw'] : ['edit', 'markSold'];
  return getHandoverPartnerId(listing) === null ? ['delete', 'relist'] : ['markSold'];
}

export function SellerBar({ listing, actions }: { listing: Listing; actions: SellerAction[] }): ReactNode {
  const { t } = useTranslation();
  const barActions = getBarActionNames(listing).flatMap((name) => actions.filter((action) => action.name === name));
  const winnerId = getHandoverPartnerId(listing);
  const isLockedByBids = !listing.hidden && getOpenBidderIds(listing).length > 0;
  return (
    <ListingActionBar caption={isLockedByBids ? t('listingDetail.seller.locked') : undefined}>
      {barActions.map(({ name, label, isBusy, onPress }, index) => (
        <BarButton
          key={name}
          label={label}
          tone={index === 0 ? 'neutral' : 'primary'}
          isBusy={isBusy}
          onPress={onPress}
        />
      ))}
      {winnerId !== null && (
        <ChatButton listing={listing} partnerId={winnerId} label={t('listingDetail.arrangeHandover')} isPrimary />
      )}
    </ListingActionBar>
  );
}
