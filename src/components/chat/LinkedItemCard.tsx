import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SkeletonBar } from '@/components/status/Skeleton';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/theme/theme';

const CARD_HEIGHT = 64;

interface LinkedItemCardProps {
  picture: ReactNode;
  title: string;
  details: string;
  onPress: () => void;
}

/** The layout of a listing or project that a chat links to. */
export function LinkedItemCard({ picture, title, details, onPress }: LinkedItemCardProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        {picture}
        <Column fills gap={2}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textTertiary" numberOfLines={2}>
            {details}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </Card>
    </Touchable>
  );
}

export function LinkedItemGone({ icon, message }: { icon: LucideIcon; message: string }): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone="neutral" size={48} />
      <Text variant="label" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}

export function LinkedItemSkeleton(): ReactNode {
  return <SkeletonBar height={CARD_HEIGHT} radius={RADII.card} />;
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, padding: 8, flexDirection: 'row', alignItems: 'center' },
});
