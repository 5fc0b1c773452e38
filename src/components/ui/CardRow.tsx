import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, RADII } from '@/theme/theme';

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

interface CardRowProps extends RowPosition {
  /** The width of the picture that starts the row. The divider begins after it. */
  leadingWidth?: number;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a single card. */
export function CardRow({ isFirst, isLast, leadingWidth = 48, children }: CardRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {children}
      {!isLast && <View style={[styles.divider, { marginLeft: leadingWidth }]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: 16, backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { position: 'absolute', right: 16, bottom: 0, left: 28, height: 1, backgroundColor: colors.border },
}));
