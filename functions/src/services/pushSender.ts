import type { DeviceToken, PushData } from '@lichthof/domain/notifications/push';
import type { NotificationText } from '@lichthof/domain/notifications/texts';

export interface Push extends DeviceToken, NotificationText {
  data: PushData;
}

export interface PushSender {
  /** Resolves to `tokenRejected` if the token will never work again. Rejects for every other failure. */
  send(push: Push): Promise<'sent' | 'tokenRejected'>;
}

export function combinePushSenders(senders: Record<Push['platform'], PushSender>): PushSender {
  return { send: (push) => senders[push.platform].send(push) };
}
