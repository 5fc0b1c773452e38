import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '@lichthof/domain/market/listings';
import { Skeleton, SkeletonBar } from '@/components/status/Skeleton';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { RADII } from '@/theme/theme';
import { ListingCard } from './ListingCard';

const COLUMN_COUNT = 2;
const COLUMN_GAP = 12;

interface GridProps<Item> {
  numColumns: number;
  renderItem: ListRenderItem<Item>;
}

/** Returns the FlashList props that lay out cards in two columns. */
export function createGridProps<Item>(renderCard: (item: Item) => ReactNode): GridProps<Item> {
  return {
    numColumns: COLUMN_COUNT,
    renderItem: ({ item, index }) => (
      <View style={index % COLUMN_COUNT === 0 ? styles.leftCell : styles.rightCell}>{renderCard(item)}</View>
    ),
  };
}

export const LISTING_GRID_PROPS = createGridProps<Listing>((listing) => <ListingCard listing={listing} />);

export function ListingCardSkeleton(): ReactNode {
  return (
    <Card style={styles.skeletonCard}>
      <SkeletonBar height={120} radius={RADII.inset} />
      <Column gap={8} style={styles.skeletonTexts}>
        <SkeletonBar width="40%" height={16} />
        <SkeletonBar width="85%" />
        <SkeletonBar width="60%" height={10} />
      </Column>
    </Card>
  );
}

export function ListingGridSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: 3 }, (_, index) => (
        <Row key={index} gap={COLUMN_GAP}>
          <ListingCardSkeleton />
          <ListingCardSkeleton />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  leftCell: { paddingRight: COLUMN_GAP / 2 },
  rightCell: { paddingLeft: COLUMN_GAP / 2 },
  skeletonCard: { flex: 1, padding: 6, gap: 6 },
  skeletonTexts: { padding: 6, paddingBottom: 10 },
});
