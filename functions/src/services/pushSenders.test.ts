import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { describe, expect, it } from 'vitest';
import { startApnsMock, startFcmMock, type MockResponse } from '@test/backend/mockPushServers';
import { createApnsPushSender } from './apnsPushSender';
import { createFcmPushSender } from './fcmPushSender';
import type { Push } from './pushSender';

const PUSH: Omit<Push, 'platform'> = {
  token: 'abc123',
  title: 'Elif',
  body: 'Grüße 🎉',
  data: { userId: 'lena', targetType: 'conversation', targetId: 'room' },
};

describe('FCM', () => {
  async function sendToMock(response: MockResponse) {
    const { requests, httpAgent } = await startFcmMock(response);
    const credential = { getAccessToken: async () => ({ access_token: 'access-token', expires_in: 3600 }) };
    const app = initializeApp({ projectId: 'demo-push', credential, httpAgent }, randomUUID());
    return { requests, result: await createFcmPushSender(app).send({ ...PUSH, platform: 'android' }) };
  }

  function createErrorResponse(status: number, errorCode: string) {
    const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
    return { status, body: { error: { code: status, message: errorCode, details } } };
  }

  it('sends the text, the data and the Android channel', async () => {
    const { requests, result } = await sendToMock({ status: 200, body: { name: 'projects/demo-push/messages/1' } });
    expect(result).toBe('sent');
    expect(requests).toMatchObject([
      {
        path: '/v1/projects/demo-push/messages:send',
        headers: { authorization: 'Bearer access-token' },
        body: {
          message: {
            token: 'abc123',
            data: PUSH.data,
            notification: { title: 'Elif', body: 'Grüße 🎉' },
            android: { priority: 'high', notification: { channel_id: 'default' } },
          },
        },
      },
    ]);
  });

  it.each([
    [404, 'UNREGISTERED'],
    [400, 'INVALID_ARGUMENT'],
  ])('reports status %i %s as a rejected token', async (status, errorCode) => {
    expect((await sendToMock(createErrorResponse(status, errorCode))).result).toBe('tokenRejected');
  });

  it('rejects if the quota is exceeded', async () => {
    await expect(sendToMock(createErrorResponse(429, 'QUOTA_EXCEEDED'))).rejects.toMatchObject({
      code: 'messaging/message-rate-exceeded',
    });
  });
});

describe('APNs', () => {
  async function sendToMock(response: MockResponse) {
    const { requests, connection } = await startApnsMock(response);
    const key = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ type: 'pkcs8', format: 'pem' });
    const sender = createApnsPushSender('de.lichthof.app', {
      ...connection,
      token: { key, keyId: 'KEY', teamId: 'TEAM' },
    });
    return { requests, result: await sender.send({ ...PUSH, platform: 'ios' }) };
  }

  it('sends an alert with the data under "body"', async () => {
    const { requests, result } = await sendToMock({ status: 200, body: {} });
    expect(result).toBe('sent');
    expect(requests).toMatchObject([
      {
        path: '/3/device/abc123',
        headers: {
          'apns-topic': 'de.lichthof.app',
          'apns-push-type': 'alert',
          authorization: expect.stringMatching(/^bearer /),
        },
        body: { aps: { alert: { title: 'Elif', body: 'Grüße 🎉' }, 'thread-id': 'room' }, body: PUSH.data },
      },
    ]);
  });

  it.each([
    [410, 'Unregistered'],
    [400, 'BadDeviceToken'],
  ])('reports status %i %s as a rejected token', async (status, reason) => {
    expect((await sendToMock({ status, body: { reason } })).result).toBe('tokenRejected');
  });

  it('rejects if the signing key is refused', async () => {
    await expect(sendToMock({ status: 403, body: { reason: 'InvalidProviderToken' } })).rejects.toThrow(
      /InvalidProviderToken/,
    );
  });
});
