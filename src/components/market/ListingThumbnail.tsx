import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { useListingCoverKey } from '@/queries/market/listings';
import { createStyles, RADII } from '@/theme/theme';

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

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    borderWidth: 2,
    borderRadius: RADII.round,
    borderColor: colors.surface,
  },
}));
