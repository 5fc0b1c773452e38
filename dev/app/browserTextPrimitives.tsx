import { StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';
import type { TextPrimitives } from '@/components/ui/textPrimitives';

type ScalingProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }: ScalingProps): TextStyle {
  if (!allowFontScaling) return {};
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const scale = `min(var(--font-scale, 1), ${maxFontSizeMultiplier ?? 'infinity'})`;
  const scaleLength = (length?: number): string | undefined => (length ? `calc(${length}px * ${scale})` : undefined);
  // react-native-web accepts any CSS length, which React Native's types do not.
  return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) } as TextStyle;
}

/** A browser has no text size setting. These stand-ins follow the CSS variable `--font-scale` as a phone follows it. */
export const BROWSER_TEXT_PRIMITIVES: TextPrimitives = {
  Text: (props) => <Text {...props} style={[props.style, getScaledStyle(props)]} />,
  TextInput: (props) => <TextInput {...props} style={[props.style, getScaledStyle(props)]} />,
};
