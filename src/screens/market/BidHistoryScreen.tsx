import { FlashList } from '@shopify/flash-list';
import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Auction } from '@lichthof/domain/market/listings';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useContentPadding } from '@/components/layout/useContentPadding';
import { BidRow } from '@/components/market/BidRow';
import { AuctionInset } from '@/components/market/ListingInset';
import { CardRowsSkeleton } from '@/components/status/CardRowsSkeleton';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useListProps } from '@/components/status/useListProps';
import { useBidHistory } from '@/queries/market/auctions';
import { useListing } from '@/queries/market/listings';
import type { ScreenProps } from '@/screens/screenProps';

function BidList({ auction }: { auction: Auction }): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const listProps = useListProps(useBidHistory(auction), {
    skeleton: <CardRowsSkeleton leadingWidth={28} />,
    emptyState: <StatusMessage icon={Gavel} title={t('auctions.noBids')} message={auction.title} />,
  });
  return (
    <FlashList
      {...listProps}
      ItemSeparatorComponent={null}
      renderItem={({ item }) => <BidRow bid={item} isHighBid={item.amountCents === auction.highBidCents} />}
      ListHeaderComponent={<AuctionInset auction={auction} />}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}

export function BidHistoryScreen({ route }: ScreenProps<'BidHistory'>): ReactNode {
  const { t } = useTranslation();
  const listing = useListing(route.params.listingId);
  // Listing an item again can change its mode.
  const auction = listing && listing.mode !== 'auction' ? null : listing;
  return (
    <Screen background="surface">
      <TopBar title={t('auctions.history')} />
      <OfflineBanner />
      {auction ? <BidList auction={auction} /> : <DocumentStatus document={auction} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 8, paddingBottom: 12 } });
