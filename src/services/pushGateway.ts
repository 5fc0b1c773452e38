import type { DeviceToken, PushData } from '@lichthof/domain/notifications/push';

/** After `denied`, the system shows no further dialog, and only its settings can allow pushes. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

type RemoveHandler = () => void;

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  /** Asks for permission if necessary. Resolves to null if the member denies it. */
  register(): Promise<DeviceToken | null>;
  /** Reports a push that arrives in the foreground. It shows as a banner only if `handler` returns true. */
  onReceive(handler: (data: PushData) => boolean): RemoveHandler;
  /** Reports each tap on a push, including the one that started the app. */
  onOpen(handler: (data: PushData) => void): RemoveHandler;
  /** Removes the app's pushes from the notification centre. */
  dismissAll(): Promise<void>;
}
