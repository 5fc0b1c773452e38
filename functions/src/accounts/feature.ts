import type { Feature } from '@lichthof/functions/core/feature';
import { purgePendingAccounts } from './purgePendingAccounts';
import { requestSignup } from './requestSignup';
import { signOut } from './signOut';
import { updateProfile } from './updateProfile';
import { verifyLink } from './verifyLink';

export const accountsFeature: Feature = {
  operations: { requestSignup, verifyLink, updateProfile, signOut },
  scheduledJobs: { purgePendingAccounts: { schedule: 'every day 02:00', run: purgePendingAccounts } },
  // Each of Node's four worker threads takes 16 MB for scrypt.
  runtimeOptions: { requestSignup: { memory: '512MiB' }, verifyLink: { memory: '512MiB' } },
};
