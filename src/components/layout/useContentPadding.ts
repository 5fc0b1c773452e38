import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/theme/theme';

/** Returns the padding of scrolled content that has gutters and ends above the home indicator. */
export function useContentPadding(): ViewStyle {
  return { paddingHorizontal: GUTTER, paddingBottom: useSafeAreaInsets().bottom + GUTTER };
}
