import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SectionedScreen } from '@/components/layout/SectionedScreen';
import { ListingDraftList } from '@/components/market/ListingDraftList';
import { ListingGrid, renderListingCard } from '@/components/market/ListingGrid';
import { StatusMessage } from '@/components/status/StatusMessage';
import { Column } from '@/components/ui/Layout';
import { useBidderAuctions } from '@/queries/market/auctions';
import { useOwnListings } from '@/queries/market/listings';
import { listingDrafts } from '@/stores/listingDrafts';

const { useStore: useDraftStore } = listingDrafts;

function OwnListings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDrafts = useDraftStore((state) => Object.keys(state.drafts).length > 0);
  const action = { label: t('market.create'), icon: Plus, onPress: () => navigation.navigate('CreateListing') };
  return (
    <ListingGrid
      renderCard={renderListingCard}
      list={useOwnListings()}
      header={
        hasDrafts ? (
          <Column gap={12} style={styles.drafts}>
            <ListingDraftList />
          </Column>
        ) : undefined
      }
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
    <ListingGrid
      renderCard={renderListingCard}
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

const styles = StyleSheet.create({ drafts: { paddingBottom: 12 } });
