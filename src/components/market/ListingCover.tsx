import type { ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import type { Listing } from '@lichthof/domain/market/listings';
import { MediaImage } from '@/components/media/MediaImage';

export function ListingCover({ listing, style }: { listing: Listing; style: ImageProps['style'] }): ReactNode {
  const [coverKey] = listing.photoKeys;
  return coverKey !== undefined && <MediaImage mediaKey={coverKey} style={style} />;
}
