import { expect, it } from 'vitest';
import { TERMS_VERSION } from '@lichthof/domain/legal/legalDocuments';
import { createAccount } from '@lichthof/dev/seed/actors';
import { createTestBackend } from '@test/backend/testBackend';
import { updateProfile } from './updateProfile';

const PROFILE = { displayName: 'Lena', program: 'Physik' };

it('records acceptance of the terms at profile setup', async () => {
  const { services, readDocument } = await createTestBackend();
  const account = await createAccount(services, 'lena@tum.de');
  await updateProfile(services, account, PROFILE);
  expect(await readDocument(`users/${account.userId}`)).toMatchObject({ termsVersion: TERMS_VERSION });
});

it('keeps the address out of the public profile', async () => {
  const { createMember, readDocument } = await createTestBackend();
  const { userId } = await createMember();
  expect(JSON.stringify(await readDocument(`profiles/${userId}`))).not.toContain('@');
});

it.each([{ role: 'moderator' }, { institutionId: 'lmu' }, { displayName: 'L' }, { semester: 21 }])(
  'refuses %j',
  async (fields) => {
    const { services, createMember } = await createTestBackend();
    await expect(updateProfile(services, await createMember(), { ...PROFILE, ...fields })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  },
);

it('deletes the previous avatar', async () => {
  const { services, createMember, uploadPhoto, readCollection } = await createTestBackend();
  const member = await createMember();
  await updateProfile(services, member, { ...PROFILE, avatarKey: await uploadPhoto(member, 'avatar') });
  const avatarKey = await uploadPhoto(member, 'avatar');
  await updateProfile(services, member, { ...PROFILE, avatarKey });
  expect(await readCollection('media')).toMatchObject([{ id: avatarKey }]);
});
