import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Gavel from 'lucide-react-native/icons/gavel';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Listing } from '@lichthof/domain/market/listings';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { LISTING_GRID_PROPS, ListingGridSkeleton } from '@/components/market/ListingGrid';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useListProps } from '@/components/status/useListProps';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ListState } from '@/queries/core/listState';
import { useBidderAuctions } from '@/queries/market/auctions';
import { useOwnListings } from '@/queries/market/listings';
import { GUTTER } from '@/theme/theme';

function Grid({ list, emptyState }: { list: ListState<Listing>; emptyState: ReactElement }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const listProps = useListProps(list, { skeleton: <ListingGridSkeleton />, emptyState });
  return (
    <FlashList
      {...listProps}
      {...LISTING_GRID_PROPS}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

function OwnListings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('market.create'), icon: Plus, onPress: () => navigation.navigate('CreateListing') };
  return (
    <Grid
      list={useOwnListings()}
      emptyState={
        <StatusMessage
          icon={Package}
          title={t('market.own.noListingsTitle')}
          message={t('market.own.noListingsMessage')}
          action={action}
        />
      }
    />
  );
}

function OwnBids(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('market.own.browse'), onPress: () => navigation.goBack() };
  return (
    <Grid
      list={useBidderAuctions()}
      emptyState={
        <StatusMessage
          icon={Gavel}
          title={t('market.own.noBidsTitle')}
          message={t('market.own.noBidsMessage')}
          action={action}
        />
      }
    />
  );
}

export function OwnMarketScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<'listings' | 'bids'>('listings');
  return (
    <Screen>
      <TopBar title={t('market.own.title')} />
      <OfflineBanner />
      <View style={styles.sections}>
        <SegmentedControl
          value={section}
          onChange={setSection}
          segments={[
            { value: 'listings', label: t('market.own.listings') },
            { value: 'bids', label: t('market.own.bids') },
          ]}
        />
      </View>
      {section === 'listings' ? <OwnListings /> : <OwnBids />}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 } });
