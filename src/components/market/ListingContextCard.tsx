import { useNavigation } from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedItemCard, LinkedItemGone, LinkedItemSkeleton } from '@/components/chat/LinkedItemCard';
import { joinDetails } from '@/i18n/format';
import { formatPrice, getStateLabel } from '@/i18n/marketFormat';
import { useListing } from '@/queries/market/listings';
import { ListingCover } from './ListingCover';

/** The live card of a listing in a chat. */
export function ListingContextCard({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listing = useListing(id);
  if (listing === undefined) return <LinkedItemSkeleton />;
  if (listing === null) return <LinkedItemGone icon={PackageX} message={t('listingDetail.gone')} />;
  const modeLabel = listing.mode !== 'swap' && t(`market.modes.${listing.mode}`);
  return (
    <LinkedItemCard
      picture={<ListingCover listing={listing} />}
      title={listing.title}
      details={joinDetails(getStateLabel(listing), formatPrice(listing), modeLabel)}
      onPress={() => navigation.navigate('ListingDetail', { listingId: id })}
    />
  );
}
