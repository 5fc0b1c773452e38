import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Gavel from 'lucide-react-native/icons/gavel';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Listing } from '@lichthof/domain/market/listings';
import { SectionedScreen } from '@/components/layout/SectionedScreen';
import { LISTING_GRID_PROPS, ListingGridSkeleton } from '@/components/market/ListingGrid';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useListProps } from '@/components/status/useListProps';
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
  return (
    <SectionedScreen
      title={t('market.own.title')}
      sections={[
        { value: 'listings', label: t('market.own.listings'), content: <OwnListings /> },
        { value: 'bids', label: t('market.own.bids'), content: <OwnBids /> },
      ]}
    />
  );
}
