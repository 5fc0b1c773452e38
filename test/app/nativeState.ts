import type { NetInfoState } from '@react-native-community/netinfo';

/** The state behind the mocked native modules. It outlasts a restart of the app, like the phone itself. */
export const nativeState = {
  secureStore: new Map<string, string>(),
  isOnline: true,
  networkListeners: new Set<(state: Partial<NetInfoState>) => void>(),
  backListeners: new Set<() => boolean>(),
  /** The image manipulator's native objects that were not released. */
  retainedBitmapCount: 0,
  languageCode: 'en',
  isPhotoAccessGranted: true,
  /** The measured height of every list row. */
  listRowHeight: 100,
  /** What the next photo or document picker returns. */
  pickedFiles: [] as { uri: string; name: string }[],
  sharedFileNames: [] as string[],
};

export function resetNativeState() {
  nativeState.secureStore.clear();
  Object.assign(nativeState, {
    isOnline: true,
    languageCode: 'en',
    isPhotoAccessGranted: true,
    retainedBitmapCount: 0,
    listRowHeight: 100,
    pickedFiles: [],
    sharedFileNames: [],
  });
}
