import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Layout';

/** Shows two fields side by side, or one below the other where the width is too small. */
export function FieldPair({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  return (
    <Row wraps style={styles.pair}>
      <View style={styles.pairedField}>{first}</View>
      <View style={styles.pairedField}>{second}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  pairedField: { flexGrow: 1, flexBasis: 140 },
});
