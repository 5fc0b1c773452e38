import { randomUUID } from 'expo-crypto';
import type { DeviceToken, PushData } from '@lichthof/domain/notifications/push';
import type { PushGateway, PushPermission } from '@/services/pushGateway';

export interface FakePushGateway extends PushGateway {
  device: DeviceToken;
  /** The pushes in the notification centre. */
  shownPushes: PushData[];
  getDialogCount(): number;
  /** Changes the permission as the system settings would. */
  setPermission(permission: PushPermission): void;
  receivePush(data: PushData): void;
  /** A tap while the app is not running reaches the first `onOpen` handler. */
  tapPush(data: PushData): void;
}

interface FakePushOptions {
  initialPermission?: PushPermission;
  /** The member's answer to the permission dialog. */
  dialogAnswer?: 'granted' | 'denied';
}

/** Stands in for one phone's notification system. The server's `recordingPushSender` records what is sent to it. */
export function createFakePushGateway({
  initialPermission = 'requestable',
  dialogAnswer = 'granted',
}: FakePushOptions = {}): FakePushGateway {
  const device: DeviceToken = { platform: 'android', token: randomUUID() };
  const shownPushes: PushData[] = [];
  const pendingTaps: PushData[] = [];
  let permission = initialPermission;
  let dialogCount = 0;
  let receiveHandler: ((data: PushData) => boolean) | null = null;
  let openHandler: ((data: PushData) => void) | null = null;

  return {
    device,
    shownPushes,
    getPermission: async () => permission,
    async register() {
      if (permission === 'requestable') {
        dialogCount += 1;
        permission = dialogAnswer;
      }
      return permission === 'granted' ? device : null;
    },
    onReceive(handler) {
      receiveHandler = handler;
      return () => (receiveHandler = null);
    },
    onOpen(handler) {
      openHandler = handler;
      for (const data of pendingTaps.splice(0)) handler(data);
      return () => (openHandler = null);
    },
    dismissAll: async () => void shownPushes.splice(0),
    getDialogCount: () => dialogCount,
    setPermission: (nextPermission) => void (permission = nextPermission),
    receivePush(data) {
      if (receiveHandler?.(data) ?? true) shownPushes.push(data);
    },
    tapPush(data) {
      if (openHandler) openHandler(data);
      else pendingTaps.push(data);
    },
  };
}
