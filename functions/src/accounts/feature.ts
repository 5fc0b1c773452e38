import type { Feature } from '@lichthof/functions/core/feature';
import { purgePendingAccounts } from './purgePendingAccounts';
import { requestSignup } from './requestSignup';
import { signOut } from './signOut';
import { updateProfile } from './updateProfile';
import { verifyLink } from './verifyLink';

export const accountsFeature: Feature = {
  operations: { requestSignup, verifyLink, updateProfile, signOut },
  scheduledJobs: { purgePendingAccounts: { schedule: 'every day 02:00', run: purgePendingAccounts } },
};
