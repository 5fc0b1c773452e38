import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '@/components/ui/Layout';

const MIN_FIELD_WIDTH = 140;

/** Shows two fields side by side, or one below the other where the width is too small for the text size. */
export function FieldPair({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };
  return (
    <Row wraps style={styles.pair}>
      <View style={fieldStyle}>{first}</View>
      <View style={fieldStyle}>{second}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
