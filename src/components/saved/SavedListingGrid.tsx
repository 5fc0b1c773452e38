import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingGrid } from '@/components/market/ListingGrid';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useSavedListings } from '@/queries/saved/savedListings';
import { SavedListingCard } from './SavedListingCard';

export function SavedListingGrid(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListingGrid
      list={useSavedListings()}
      renderCard={({ listingId }) => <SavedListingCard listingId={listingId} />}
      emptyState={
        <StatusMessage
          icon={Heart}
          title={t('saved.listings.empty.title')}
          message={t('saved.listings.empty.message')}
          action={{ label: t('market.own.browse'), onPress: () => navigation.goBack() }}
        />
      }
    />
  );
}
