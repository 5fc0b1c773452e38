import { act } from '@testing-library/react-native';
import { nativeState } from './nativeState';

/** Presses Android's back button. As on the phone, the newest listener comes first and can consume the press. */
export function pressBackButton() {
  act(() => void [...nativeState.backListeners].reverse().some((listener) => listener()));
}
