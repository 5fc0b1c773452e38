import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ToneName } from '@/theme/theme';

interface StoredQueryRowProps {
  query: string;
  details?: string;
  tile: { icon: LucideIcon; tone: ToneName };
  onPress: () => void;
  removal: { icon: LucideIcon; label: string; onPress: () => void };
}

/** A recent or saved search that can be run again or removed. */
export function StoredQueryRow({ query, details, tile, onPress, removal }: StoredQueryRowProps): ReactNode {
  return (
    <Row>
      <Touchable onPress={onPress} style={styles.link}>
        <IconTile {...tile} />
        <Column fills>
          <Text variant="bodyStrong" numberOfLines={2}>
            {query}
          </Text>
          {details !== undefined && (
            <Text variant="caption" color="textTertiary">
              {details}
            </Text>
          )}
        </Column>
      </Touchable>
      <IconButton {...removal} tone="plain" style={styles.removeButton} />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minHeight: 52, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  removeButton: { marginRight: -10 },
});
