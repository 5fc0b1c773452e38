import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, RADII } from '@/theme/theme';
import { Row } from './Layout';
import { Text } from './Text';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function SectionHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Row wraps style={useStyles().sectionHeader}>
      <Text variant="sectionTitle" role="heading">
        {title}
      </Text>
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: { padding: 16, gap: 12, borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  sectionHeader: { justifyContent: 'space-between' },
}));
