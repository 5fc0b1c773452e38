import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, DARK_TINTS, LIGHT_COLORS, LIGHT_TINTS, type Colors, type TintName, type Tone } from './colors';

export const GUTTER = 16;
export const RADII = { tag: 8, inset: 12, field: 14, card: 16, bubble: 18, sheet: 28, round: 999 };

export type ToneName = TintName | 'primary' | 'tonal' | 'neutral' | 'surface' | 'caution' | 'danger' | 'accent';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Pairs of fill and foreground with a contrast of at least 4.5. */
  tones: Record<ToneName, Tone>;
  shadows: Record<'card' | 'raised' | 'tabBar' | 'createButton', string>;
}

function createTones(colors: Colors, tints: Record<TintName, Tone>): Theme['tones'] {
  return {
    ...tints,
    primary: { fill: colors.primary, foreground: colors.onPrimary },
    tonal: { fill: colors.primaryContainer, foreground: colors.onPrimaryContainer },
    neutral: { fill: colors.surfaceMuted, foreground: colors.textPrimary },
    surface: { fill: colors.surface, foreground: colors.textPrimary },
    caution: { fill: colors.warningContainer, foreground: colors.warning },
    danger: { fill: colors.errorContainer, foreground: colors.error },
    accent: { fill: colors.accent, foreground: colors.onAccent },
  };
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: createTones(LIGHT_COLORS, LIGHT_TINTS),
  shadows: {
    card: '0 1px 3px #12201A0F',
    raised: '0 6px 20px #06281A24',
    tabBar: '0 8px 28px #12201A29',
    createButton: '0 8px 18px #05402B59',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  tones: createTones(DARK_COLORS, DARK_TINTS),
  shadows: {
    card: '0 1px 3px #0000001F',
    raised: '0 6px 20px #00000080',
    tabBar: '0 8px 28px #00000080',
    createButton: '0 8px 18px #00000080',
  },
};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that depends on the theme. Both variants are created once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(getStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
