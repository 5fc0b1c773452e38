import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type Notification,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import {
  ANDROID_CHANNEL_ID,
  deviceTokenSchema,
  pushDataSchema,
  type PushData,
} from '@lichthof/domain/notifications/push';
import { i18n } from '@/i18n/i18n';
import type { PushGateway } from './pushGateway';

function parsePushData({ request }: Notification): PushData | undefined {
  return pushDataSchema.safeParse(request.content.data).data;
}

export const expoPushGateway: PushGateway = {
  async getPermission() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'denied';
  },

  async register() {
    // Android 13 shows its permission dialog only after a channel exists.
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: i18n.t('notifications.title'),
        importance: AndroidImportance.HIGH,
      });
    }
    const { granted } = await requestPermissionsAsync();
    if (!granted) return null;
    const { type, data } = await getDevicePushTokenAsync();
    return deviceTokenSchema.parse({ platform: type, token: data });
  },

  onReceive(handler) {
    setNotificationHandler({
      async handleNotification(notification) {
        const data = parsePushData(notification);
        const isShown = data !== undefined && handler(data);
        return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
      },
    });
    return () => setNotificationHandler(null);
  },

  onOpen(handler) {
    function handleResponse({ notification }: NotificationResponse): void {
      // The next subscriber, such as another account, would otherwise receive the same tap.
      clearLastNotificationResponse();
      const data = parsePushData(notification);
      if (data) handler(data);
    }
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  dismissAll: dismissAllNotificationsAsync,
};
