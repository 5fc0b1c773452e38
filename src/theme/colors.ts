export const LIGHT_COLORS = {
  background: '#F1F4F2',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#F1F4F2',
  raisedOutline: 'transparent',
  border: '#E3E9E5',
  skeleton: '#E3E9E5',
  borderStrong: '#7A8881',
  chartMuted: '#638F79',
  textPrimary: '#12201A',
  textSecondary: '#47564F',
  textTertiary: '#5E6C65',
  primary: '#0A7548',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF4E8',
  onPrimaryContainer: '#075A37',
  accent: '#FFD25E',
  onAccent: '#2E2200',
  warningContainer: '#FFF0D1',
  warning: '#8A4B00',
  error: '#BE2B2B',
  onError: '#FFFFFF',
  errorContainer: '#FDEBE9',
  inverseSurface: '#1C2B24',
  onInverseSurface: '#FFFFFF',
  bubbleOwn: '#0A7548',
  onBubbleOwn: '#FFFFFF',
  headerStart: '#05402B',
  headerMiddle: '#0A7548',
  headerEnd: '#2DB673',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#E8F7EF',
  headerTrack: '#03281A75',
  headerControl: '#FFFFFF24',
  headerControlOutline: '#FFFFFF38',
  scrim: '#06100B8F',
  photoBackdrop: '#000000',
  photoControl: '#12201AB8',
  onPhoto: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0C1210',
  surface: '#1A231F',
  surfaceRaised: '#26322C',
  surfaceMuted: '#26322C',
  raisedOutline: '#FFFFFF0F',
  border: '#2E3B34',
  skeleton: '#2E3B34',
  borderStrong: '#76857D',
  chartMuted: '#6C9883',
  textPrimary: '#EDF3EF',
  textSecondary: '#B7C3BC',
  textTertiary: '#9CAAA2',
  primary: '#5AD69A',
  onPrimary: '#042617',
  primaryContainer: '#184833',
  onPrimaryContainer: '#A3ECC6',
  warningContainer: '#3A2B0E',
  warning: '#FFC772',
  error: '#FF9B92',
  onError: '#3A0906',
  errorContainer: '#42191A',
  inverseSurface: '#34423B',
  onInverseSurface: '#EDF3EF',
  bubbleOwn: '#146945',
  headerStart: '#052116',
  headerMiddle: '#0A412C',
  headerEnd: '#17845A',
  onHeaderMuted: '#D3EBDE',
};

export interface Tone {
  fill: string;
  foreground: string;
}

export const LIGHT_TINTS = {
  amber: { fill: '#FFEFCF', foreground: '#855000' },
  blue: { fill: '#E1EDFC', foreground: '#1B57A6' },
  violet: { fill: '#ECE7FB', foreground: '#5A40B5' },
  coral: { fill: '#FDE6DE', foreground: '#A53D1C' },
  teal: { fill: '#D9F2F0', foreground: '#0A6764' },
  rose: { fill: '#FCE4EE', foreground: '#A42A5C' },
};

export type TintName = keyof typeof LIGHT_TINTS;

export const DARK_TINTS: Record<TintName, Tone> = {
  amber: { fill: '#3A2C10', foreground: '#FFCF7D' },
  blue: { fill: '#172C47', foreground: '#A2C8FA' },
  violet: { fill: '#2B2449', foreground: '#C8B9FA' },
  coral: { fill: '#40231A', foreground: '#FFB49B' },
  teal: { fill: '#123634', foreground: '#8ADFD8' },
  rose: { fill: '#401E2D', foreground: '#FBAECD' },
};

/** Returns a tint that is stable for `id`. */
export function getTintName(id: string): TintName {
  const names = Object.keys(LIGHT_TINTS) as TintName[];
  const hash = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return names[hash % names.length] ?? 'teal';
}
