import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { SkeletonBar } from '@/components/status/Skeleton';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinDetails } from '@/i18n/format';
import { formatPrice, getStateLabel } from '@/i18n/marketFormat';
import { useListing, useListingCoverKey } from '@/queries/market/listings';
import { createStyles, RADII } from '@/theme/theme';
import { ListingInset } from './ListingInset';

/** The live card of a listing in a chat. */
export function ListingContextCard({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const listing = useListing(id);
  if (listing === undefined) return <SkeletonBar height={64} radius={RADII.card} />;
  if (listing === null) {
    return (
      <Row gap={12} style={[styles.card, styles.goneCard]}>
        <IconTile icon={PackageX} tone="neutral" size={48} />
        <Text variant="label" color="textSecondary">
          {t('market.detail.gone')}
        </Text>
      </Row>
    );
  }
  const terms =
    listing.mode === 'swap' ? [formatPrice(listing)] : [formatPrice(listing), t(`market.modes.${listing.mode}`)];
  return (
    <Touchable onPress={() => navigation.navigate('ListingDetail', { listingId: id })}>
      <ListingInset listing={listing} details={joinDetails(getStateLabel(listing), ...terms)} style={styles.card}>
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </ListingInset>
    </Touchable>
  );
}

interface ListingThumbnailProps {
  id: string;
  size: number;
  badge: ReactNode;
  fallback: ReactNode;
}

/** The cover of a listing in the chat list. */
export function ListingThumbnail({ id, size, badge, fallback }: ListingThumbnailProps): ReactNode {
  const styles = useStyles();
  const coverKey = useListingCoverKey(id);
  if (coverKey === null) return fallback;
  return (
    <View aria-hidden>
      <MediaImage mediaKey={coverKey} style={{ width: size, height: size, borderRadius: RADII.inset }} />
      <View style={styles.badge}>{badge}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  goneCard: { padding: 8 },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    borderWidth: 2,
    borderRadius: RADII.round,
    borderColor: colors.surface,
  },
}));
