import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import type { User } from '@lichthof/domain/accounts/users';

export function createPendingUser(id: string, email: string, institution: InstitutionSummary, nowMs: number): User {
  return {
    id,
    authUid: id,
    email,
    institutionId: institution.id,
    institution,
    displayName: '',
    program: '',
    semester: null,
    avatarKey: null,
    role: 'member',
    status: 'pending',
    termsAcceptedAtMs: null,
    termsVersion: null,
    createdAtMs: nowMs,
  };
}
