import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '@lichthof/domain/market/listings';
import { useContentPadding } from '@/components/layout/useContentPadding';
import { Skeleton, SkeletonBar } from '@/components/status/Skeleton';
import { useListProps } from '@/components/status/useListProps';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import type { ListState } from '@/queries/core/listState';
import { RADII } from '@/theme/theme';
import { ListingCard } from './ListingCard';

const COLUMN_COUNT = 2;
const CARD_GAP = 12;

interface GridProps<Item> {
  numColumns: number;
  ItemSeparatorComponent: null;
  renderItem: ListRenderItem<Item>;
}

/** Returns the FlashList props that lay out cards in two columns. */
function createGridProps<Item>(renderCard: (item: Item) => ReactNode): GridProps<Item> {
  return {
    numColumns: COLUMN_COUNT,
    // The last item gets no separator, so its card would stretch further than its neighbour.
    ItemSeparatorComponent: null,
    renderItem: ({ item, index }) => (
      <View style={[styles.cell, index % COLUMN_COUNT === 0 ? styles.leftCell : styles.rightCell]}>
        {renderCard(item)}
      </View>
    ),
  };
}

export function renderListingCard(listing: Listing): ReactNode {
  return <ListingCard listing={listing} />;
}

export const LISTING_GRID_PROPS = createGridProps(renderListingCard);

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
        <Row key={index} gap={CARD_GAP}>
          <ListingCardSkeleton />
          <ListingCardSkeleton />
        </Row>
      ))}
    </Skeleton>
  );
}

interface ListingGridProps<Item> {
  list: ListState<Item>;
  renderCard: (item: Item) => ReactNode;
  emptyState: ReactElement;
  header?: ReactElement;
}

/** A grid with all its states that fills the rest of a screen. */
export function ListingGrid<Item extends { id: string }>({
  list,
  renderCard,
  emptyState,
  header,
}: ListingGridProps<Item>): ReactNode {
  const contentPadding = useContentPadding();
  const listProps = useListProps(list, { skeleton: <ListingGridSkeleton />, emptyState });
  return (
    <FlashList
      {...listProps}
      {...createGridProps(renderCard)}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingBottom: CARD_GAP },
  leftCell: { paddingRight: CARD_GAP / 2 },
  rightCell: { paddingLeft: CARD_GAP / 2 },
  skeletonCard: { flex: 1, padding: 6, gap: 6 },
  skeletonTexts: { padding: 6, paddingBottom: 10 },
});
