import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import type { Profile } from '@lichthof/domain/accounts/users';
import { createFieldQuery } from '@lichthof/domain/core/querySpec';
import { getProfileRef } from '@lichthof/functions/accounts/references';
import { forEachPage } from '@lichthof/functions/core/firestore';
import { retryOnConflict } from '@lichthof/functions/core/retryOnConflict';
import type { Services } from '@lichthof/functions/services/services';
import type { EmbeddedProfile } from './contentDefinition';
import { refreshMemberNames } from './refreshMemberNames';

const EMBEDDED_PROFILES: EmbeddedProfile[] = [
  { collection: 'projects', userIdField: 'ownerId', profileField: 'owner' },
  { collection: 'applications', userIdField: 'applicantId', profileField: 'applicant' },
  { collection: 'posts', userIdField: 'authorId', profileField: 'author' },
  { collection: 'conversations', userIdField: 'profiles.first.id', profileField: 'profiles.first' },
  { collection: 'conversations', userIdField: 'profiles.second.id', profileField: 'profiles.second' },
  { collection: 'messages', userIdField: 'senderId', profileField: 'sender' },
  { collection: 'polls', userIdField: 'creatorId', profileField: 'creator' },
  // Only a vote in a named poll has a `voter`.
  { collection: 'votes', userIdField: 'voter.id', profileField: 'voter' },
  { collection: 'comments', userIdField: 'authorId', profileField: 'author' },
  { collection: 'listings', userIdField: 'sellerId', profileField: 'seller' },
  { collection: 'bids', userIdField: 'bidderId', profileField: 'bidder' },
];

/** The precondition keeps the profile out of a document that an account deletion anonymized after it was read. */
function writeCopies(
  firestore: Firestore,
  profile: Profile,
  { collection, userIdField, profileField }: EmbeddedProfile,
): Promise<void> {
  return retryOnConflict(() =>
    forEachPage(firestore, createFieldQuery(collection, userIdField, '==', profile.id), async (documents) => {
      const outdated = documents.filter((document) => !isDeepStrictEqual(document.get(profileField), profile));
      if (outdated.length === 0) return;
      const batch = firestore.batch();
      for (const { ref, updateTime } of outdated)
        batch.update(ref, { [profileField]: profile }, { lastUpdateTime: updateTime });
      await batch.commit();
    }),
  );
}

/** Copies the current profile of `userId` into the content that embeds it. */
export async function refreshEmbeddedProfiles(services: Services, userId: string): Promise<void> {
  const profileRef = getProfileRef(services.firestore, userId);
  const profile = (await profileRef.get()).data();
  if (!profile) return;
  for (const embeddedProfile of EMBEDDED_PROFILES) await writeCopies(services.firestore, profile, embeddedProfile);
  await refreshMemberNames(services.firestore, profile);
  // If the profile changed meanwhile, this run may have overwritten the copies of the newer run.
  if (!isDeepStrictEqual((await profileRef.get()).data(), profile)) await refreshEmbeddedProfiles(services, userId);
}
