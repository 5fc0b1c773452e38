import type { ViewStyle } from 'react-native';

export const MIN_TARGET_SIZE = 44;

/**
 * Returns the style of a `Touchable` whose visible content is only `height` high and `width` wide.
 * Transparent padding extends it to `MIN_TARGET_SIZE`, and an equal negative margin keeps the layout.
 * `hitSlop` is no substitute, because screen readers ignore it.
 */
export function getTargetStyle({ width = MIN_TARGET_SIZE, height }: { width?: number; height: number }): ViewStyle {
  const paddingHorizontal = Math.max(0, MIN_TARGET_SIZE - width) / 2;
  const paddingVertical = Math.max(0, MIN_TARGET_SIZE - height) / 2;
  return {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal,
    paddingVertical,
    marginHorizontal: -paddingHorizontal,
    marginVertical: -paddingVertical,
  };
}
