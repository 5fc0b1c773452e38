import type { ColorName } from './colors';
import { DARK_THEME, LIGHT_THEME } from './theme';

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceRaised', 'surfaceMuted'];
const BACKGROUNDS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  textPrimary: [...SURFACES, 'primaryContainer'],
  textSecondary: [...SURFACES, 'border', 'skeleton', 'primaryContainer'],
  textTertiary: SURFACES,
  primary: [...SURFACES, 'primaryContainer'],
  error: SURFACES,
  warning: SURFACES,
  onInverseSurface: ['inverseSurface'],
  onBubbleOwn: ['bubbleOwn'],
  onHeader: ['headerStart', 'headerMiddle'],
  onHeaderMuted: ['headerStart', 'headerMiddle'],
};

/** WCAG's relative luminance of `#RRGGBB`. */
function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, tones }) => {
  it.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    'gives %s a contrast of 4.5 on its backgrounds',
    (text, backgrounds) => {
      expect(backgrounds.filter((name) => getContrast(colors[text as ColorName], colors[name]) < 4.5)).toEqual([]);
    },
  );

  it('gives every tone a contrast of 4.5', () => {
    expect(Object.entries(tones).filter(([, { fill, foreground }]) => getContrast(fill, foreground) < 4.5)).toEqual([]);
  });

  it('gives the outline of a control a contrast of 3', () => {
    expect(SURFACES.filter((name) => getContrast(colors.borderStrong, colors[name]) < 3)).toEqual([]);
  });
});
