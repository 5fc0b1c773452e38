import type { Provider, ProviderOptions } from '@parse/node-apn';
import type { PushSender } from './pushSender';

const TOKEN_REJECTION_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

/** Sends to iOS devices. The first push opens an HTTP/2 connection, which later pushes share. */
export function createApnsPushSender(bundleId: string, options: ProviderOptions): PushSender {
  let provider: Provider | undefined;
  return {
    async send({ token, title, body, data }) {
      const { default: apn } = await import('@parse/node-apn');
      provider ??= new apn.Provider(options);
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        threadId: data.targetId,
        // expo-notifications reads the data of a remote notification from the key "body".
        payload: { body: data },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      if (TOKEN_REJECTION_REASONS.includes(failure.response?.reason ?? '')) return 'tokenRejected';
      throw failure.error ?? new Error(`APNs answered with status ${failure.status}: ${failure.response?.reason}`);
    },
  };
}
