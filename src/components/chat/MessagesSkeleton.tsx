import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBar } from '@/components/status/Skeleton';
import { RADII } from '@/theme/theme';

const BUBBLE_WIDTHS = [180, 120, 220, 150];

export function MessagesSkeleton(): ReactNode {
  return (
    <View style={styles.container}>
      <Skeleton>
        {BUBBLE_WIDTHS.map((width, index) => (
          <View key={width} style={index % 2 === 1 && styles.ownBubble}>
            <SkeletonBar width={width} height={40} radius={RADII.bubble} />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  ownBubble: { alignItems: 'flex-end' },
});
