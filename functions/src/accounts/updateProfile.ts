import { getPublicProfile, hasCompletedProfile, profileRequestSchema } from '@lichthof/domain/accounts/users';
import type { OkResult } from '@lichthof/domain/core/results';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import { TERMS_VERSION } from '@lichthof/domain/legal/legalDocuments';
import type { UploadExpiredResult } from '@lichthof/domain/media/media';
import { defineOperation } from '@lichthof/functions/core/operation';
import { replaceAttachments } from '@lichthof/functions/media/attachments';
import { getProfileRef, getUserRef } from './references';

/** Replaces the public fields. The first call completes profile setup and records acceptance of the terms. */
export const updateProfile = defineOperation(
  { schema: profileRequestSchema, access: 'active' },
  ({ firestore, clock }, user, { displayName, program, semester = null, avatarKey = null }) =>
    firestore.runTransaction(async (transaction): Promise<OkResult | UploadExpiredResult> => {
      const profileRef = getProfileRef(firestore, user.id);
      const previousAvatarKey = (await transaction.get(profileRef)).data()?.avatarKey;
      const avatar = await replaceAttachments(transaction, profileRef, {
        ownerId: user.id,
        kind: 'avatar',
        keys: avatarKey ? [avatarKey] : [],
        previousKeys: previousAvatarKey ? [previousAvatarKey] : [],
      });
      if (avatar.status !== 'ok') return avatar;

      const changes = { displayName, program, semester, avatarKey };
      const acceptance = hasCompletedProfile(user)
        ? {}
        : { termsAcceptedAtMs: clock.getTimeMs(), termsVersion: TERMS_VERSION };
      transaction.update(getUserRef(firestore, user.id), toStoredFields({ ...changes, ...acceptance }));
      transaction.set(profileRef, getPublicProfile({ ...user, ...changes }));
      return { status: 'ok' };
    }),
);
