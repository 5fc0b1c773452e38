import { expect, it } from 'vitest';
import { ANONYMOUS_CALLER } from '@lichthof/dev/seed/actors';
import { createTestBackend } from '@test/backend/testBackend';
import { reportCrash } from './reportCrash';

const REPORT = { errorName: 'TypeError', frames: ['PostCard:1:48213'], platform: 'ios', appVersion: '1.0.0' };

it('stores a report without the identity of its sender', async () => {
  const { services, createMember, readCollection } = await createTestBackend();
  await reportCrash(services, await createMember(), REPORT);
  expect(await readCollection('crashReports')).toEqual([
    { ...REPORT, createdAt: expect.anything(), expiresAt: expect.anything() },
  ]);
});

it('refuses free text', async () => {
  const { services } = await createTestBackend();
  await expect(reportCrash(services, ANONYMOUS_CALLER, { ...REPORT, frames: ['lena@tum.de'] })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

it('refuses the 61st report in an hour', async () => {
  const { services } = await createTestBackend();
  for (let index = 0; index < 60; index += 1) await reportCrash(services, ANONYMOUS_CALLER, REPORT);
  expect(await reportCrash(services, ANONYMOUS_CALLER, REPORT)).toMatchObject({ status: 'rateLimited' });
});
