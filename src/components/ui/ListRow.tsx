import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, type ToneName } from '@/theme/theme';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: LucideIcon;
  label: string;
  tone?: ToneName;
  value?: string;
  /** Limits a label whose one long word would not fit on a line. */
  maxFontScale?: number;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { icon, label, tone = 'neutral', value, maxFontScale, trailing, onPress } = props;
  const styles = useStyles();
  // A label of one word has no line break of its own, so what follows it moves to the next line instead.
  const isSingleWord = !label.includes(' ');
  const content = (
    <Row gap={12} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Row fills wraps={isSingleWord} gap={12} rowGap={4}>
        <Text
          variant="bodyStrong"
          color={tone === 'danger' ? 'error' : 'textPrimary'}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="bodySmall" color="textTertiary">
            {value}
          </Text>
        )}
        {trailing}
      </Row>
      {trailing === undefined && onPress && <Icon icon={ChevronRight} size={18} color="textTertiary" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { paddingVertical: 0, gap: 0 },
  row: { minHeight: 52, paddingVertical: 8 },
  label: { flexGrow: 1 },
  divider: { height: 1, marginLeft: 44, backgroundColor: colors.border },
}));
