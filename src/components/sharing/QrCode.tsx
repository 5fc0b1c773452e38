import { useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { createQrPath } from '@lichthof/domain/sharing/qrPath';
import { LIGHT_COLORS } from '@/theme/colors';
import { RADII } from '@/theme/theme';

interface QrCodeProps {
  text: string;
  label: string;
  ref?: Ref<Svg>;
}

/** Fills the width of its parent. It is dark on light in both themes, because some scanners reject an inverted code. */
export function QrCode({ text, label, ref }: QrCodeProps): ReactNode {
  const { path, size } = useMemo(() => createQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={LIGHT_COLORS.surface} />
        <Path d={path} fill={LIGHT_COLORS.textPrimary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1, overflow: 'hidden', borderRadius: RADII.inset },
});
