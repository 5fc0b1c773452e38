import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTIC_PLAYERS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export type Haptic = keyof typeof HAPTIC_PLAYERS;

export function playHaptic(haptic: Haptic): void {
  void HAPTIC_PLAYERS[haptic]();
}
