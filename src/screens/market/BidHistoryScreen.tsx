import { FlashList } from '@shopify/flash-list';
import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Auction } from '@lichthof/domain/market/listings';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { BidRow } from '@/components/market/BidRow';
import { AuctionInset } from '@/components/market/ListingInset';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { CardListSkeleton } from '@/components/status/Skeleton';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useListProps } from '@/components/status/useListProps';
import { useBidHistory } from '@/queries/market/auctions';
import { useListing } from '@/queries/market/listings';
import type { ScreenProps } from '@/screens/screenProps';
import { GUTTER } from '@/theme/theme';

function BidList({ auction }: { auction: Auction }): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const listProps = useListProps(useBidHistory(auction), {
    skeleton: <CardListSkeleton count={1} />,
    emptyState: <StatusMessage icon={Gavel} title={t('market.auction.noBids')} message={auction.title} />,
  });
  return (
    <FlashList
      {...listProps}
      renderItem={({ item }) => <BidRow bid={item} isHighBid={item.amountCents === auction.highBidCents} />}
      ListHeaderComponent={<AuctionInset auction={auction} />}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

export function BidHistoryScreen({ route }: ScreenProps<'BidHistory'>): ReactNode {
  const { t } = useTranslation();
  const listing = useListing(route.params.listingId);
  return (
    <Screen background="surface">
      <TopBar title={t('market.auction.history')} />
      <OfflineBanner />
      {listing?.mode === 'auction' ? <BidList auction={listing} /> : <DocumentStatus document={listing && null} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 4, paddingBottom: 16 } });
