import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** Returns whether the window is so short that artwork would push the main content out of view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
