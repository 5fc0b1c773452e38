import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Skeleton, SkeletonBar } from './Skeleton';

const ROW_COUNT = 6;

/** Placeholders for a list of `CardRow`s, each with a round picture and two lines. */
export function CardRowsSkeleton({ leadingWidth = 48 }: { leadingWidth?: number }): ReactNode {
  return (
    <Skeleton>
      <Card style={styles.card}>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Row key={index} gap={12}>
            <SkeletonBar width={leadingWidth} height={leadingWidth} />
            <Column fills gap={10}>
              <SkeletonBar width="45%" />
              <SkeletonBar width="75%" height={10} />
            </Column>
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ card: { gap: 26 } });
