import type { Feature } from '@lichthof/functions/core/feature';
import { deleteContent } from './deleteContent';
import { refreshEmbeddedProfiles } from './refreshEmbeddedProfiles';

export const contentFeature: Feature = {
  operations: { deleteContent },
  triggers: { onProfileUpdated: { collection: 'profiles', event: 'updated', run: refreshEmbeddedProfiles } },
};
