import type { ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import type { Listing } from '@lichthof/domain/market/listings';
import { MediaImage } from '@/components/media/MediaImage';
import { RADII } from '@/theme/theme';

export const COVER_THUMBNAIL_STYLE = { width: 64, height: 48, borderRadius: RADII.tag };

export function ListingCover({
  listing,
  style = COVER_THUMBNAIL_STYLE,
}: {
  listing: Listing;
  style?: ImageProps['style'];
}): ReactNode {
  const [coverKey] = listing.photoKeys;
  return coverKey !== undefined && <MediaImage mediaKey={coverKey} style={style} />;
}
