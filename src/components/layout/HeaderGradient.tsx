import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useTheme } from '@/theme/theme';

/** Fills its parent with the brand gradient and its two diagonal beams. */
export function HeaderGradient({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerMiddle, colors.headerEnd]}
      locations={[0, 0.55, 1]}
      style={[styles.gradient, style]}
    >
      <Svg width={390} height={500} aria-hidden style={styles.beams}>
        <Polygon points="300,0 342,0 30,500 -50,500" fill={colors.onHeader} fillOpacity={0.05} />
        <Polygon points="364,0 410,0 170,500 80,500" fill={colors.onHeader} fillOpacity={0.04} />
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' },
  beams: { position: 'absolute', top: 0, right: 0 },
});
