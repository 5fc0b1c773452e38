import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TYPOGRAPHY } from '@/theme/typography';

/** As a multiple of the line height, so that it grows with the text size. Two fields fit on a 320 dp screen. */
const MIN_FIELD_WIDTH_FACTOR = 6.3;
const BLANK_LINE = '\u00A0';

/** Shows two fields side by side, or one below the other where the width is too small for the text size. */
export function FieldPair({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const [lineHeight, setLineHeight] = useState(TYPOGRAPHY.body.lineHeight);
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH_FACTOR * lineHeight };
  return (
    <Row wraps style={styles.pair}>
      <Text aria-hidden style={styles.sample} onLayout={({ nativeEvent }) => setLineHeight(nativeEvent.layout.height)}>
        {BLANK_LINE}
      </Text>
      <View style={fieldStyle}>{first}</View>
      <View style={fieldStyle}>{second}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  sample: { position: 'absolute' },
});
