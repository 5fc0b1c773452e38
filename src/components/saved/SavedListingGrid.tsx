import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SavedListing } from '@lichthof/domain/saved/savedListings';
import { createGridProps, ListingGridSkeleton } from '@/components/market/ListingGrid';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useListProps } from '@/components/status/useListProps';
import { useSavedListings } from '@/queries/saved/savedListings';
import { GUTTER } from '@/theme/theme';
import { SavedListingCard } from './SavedListingCard';

const GRID_PROPS = createGridProps<SavedListing>(({ listingId }) => <SavedListingCard listingId={listingId} />);

export function SavedListingGrid(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const listProps = useListProps(useSavedListings(), {
    skeleton: <ListingGridSkeleton />,
    emptyState: (
      <StatusMessage
        icon={Heart}
        title={t('saved.listings.empty.title')}
        message={t('saved.listings.empty.message')}
        action={{ label: t('market.own.browse'), onPress: () => navigation.goBack() }}
      />
    ),
  });
  return (
    <FlashList
      {...listProps}
      {...GRID_PROPS}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}
