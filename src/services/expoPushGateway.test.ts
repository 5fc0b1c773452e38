import * as Notifications from 'expo-notifications';
import { ANDROID_CHANNEL_ID } from '@lichthof/domain/notifications/push';
import { expoPushGateway } from './expoPushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

it('creates the channel that the server names before Android asks for permission', async () => {
  notifications.setNotificationChannelAsync.mockImplementation(async () => {
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    return null;
  });
  await expoPushGateway.register();
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(ANDROID_CHANNEL_ID, expect.anything());
});

it('reports the tap that started the app, without the fields that FCM adds', () => {
  const pushData = { userId: 'member-1', targetType: 'post', targetId: 'post-1' };
  const data = { ...pushData, 'google.message_id': '0:1', collapse_key: 'de.lichthof.app' };
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  } as never);
  const handleOpen = jest.fn();
  expoPushGateway.onOpen(handleOpen);
  expect(handleOpen).toHaveBeenCalledWith(pushData);
});
