import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export type Haptic = 'selection' | 'impact' | 'success' | 'error';

const IOS_PLAYERS: Record<Haptic, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

// On Android the calls above drive the vibrator directly. These follow the system's setting for touch feedback, and
// exist on every supported version.
const ANDROID_EFFECTS: Record<Haptic, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Virtual_Key,
  success: AndroidHaptics.Context_Click,
  error: AndroidHaptics.Long_Press,
};

export function playHaptic(haptic: Haptic): void {
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(ANDROID_EFFECTS[haptic]) : IOS_PLAYERS[haptic]());
}
