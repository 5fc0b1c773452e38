import type { ReactNode } from 'react';
import type { Auction, Listing } from '@lichthof/domain/market/listings';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatPrice, getAuctionPriceLabel } from '@/i18n/marketFormat';
import { createStyles, RADII } from '@/theme/theme';
import { Countdown } from './Countdown';
import { ListingCover } from './ListingCover';

interface ListingInsetProps {
  listing: Listing;
  details: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** Names a listing inside a sheet or above its bids. */
export function ListingInset({ listing, details, children }: ListingInsetProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={12} style={styles.inset}>
      <ListingCover listing={listing} />
      <Row fills wraps rowGap={4}>
        <Column style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {listing.title}
          </Text>
          <Text variant="caption" color="textTertiary" numberOfLines={2}>
            {details}
          </Text>
        </Column>
        {children}
      </Row>
    </Row>
  );
}

export function AuctionInset({ auction }: { auction: Auction }): ReactNode {
  return (
    <ListingInset listing={auction} details={`${getAuctionPriceLabel(auction)} ${formatPrice(auction)}`}>
      {auction.state === 'active' && <Countdown endsAtMs={auction.endsAtMs} isSmall />}
    </ListingInset>
  );
}

const useStyles = createStyles(({ colors }) => ({
  inset: {
    minHeight: 64,
    padding: 8,
    paddingRight: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
}));
