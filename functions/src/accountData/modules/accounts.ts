import { FirebaseAuthError } from 'firebase-admin/auth';
import { pickFields, type DataModule, type DeletionStep } from '@lichthof/functions/accountData/dataModule';

const deleteAuthRecord: DeletionStep = async ({ auth }, user) => {
  try {
    await auth.deleteUser(user.authUid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
};

export const accountsData: DataModule = {
  exportSections: {
    async *account(_firestore, user) {
      yield pickFields(user, [
        'id',
        'email',
        'displayName',
        'program',
        'semester',
        'avatarKey',
        'institution',
        'role',
        'status',
        'termsVersion',
        'termsAcceptedAtMs',
        'createdAtMs',
      ]);
    },
  },
  deletionSteps: [deleteAuthRecord],
};
