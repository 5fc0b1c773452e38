import { text } from 'node:stream/consumers';
import { createMember, requireOk } from '@lichthof/dev/seed/actors';
import { deleteAccount, eraseMemberData } from '@lichthof/functions/accountData/deleteAccount';
import { serializeAccountData } from '@lichthof/functions/accountData/exportAccountData';
import { authorizeUser } from '@lichthof/functions/core/access';
import { createContentActions } from './contentActions';
import { createTestBackend } from './testBackend';

export const MEMBER_LOGIN = {
  displayName: 'Wilhelmine Quastenberg',
  email: 'w.quastenberg@tum.de',
  program: 'Papyrologie',
};
export const OTHER_LOGIN = { displayName: 'Elif Yilmaz', email: 'elif.yilmaz@tum.de', program: 'Informatik' };

export type ThreeMemberBackend = Awaited<ReturnType<typeof createThreeMemberBackend>>;

/** Returns a test backend with `member`, whose name and address occur nowhere else, and two other members. */
export async function createThreeMemberBackend() {
  const backend = await createTestBackend();
  const { services } = backend;
  // The dev stand-in records pushes in Firestore, where the scan would take them for stored data.
  services.pushSender = { send: async () => 'sent' };
  const [member, other, third] = await Promise.all([
    createMember(services, MEMBER_LOGIN),
    createMember(services, OTHER_LOGIN),
    backend.createMember('Paul Neumann'),
  ]);

  return {
    ...backend,
    ...createContentActions(backend),
    member,
    other,
    third,
    suspendMember: () => services.firestore.doc(`users/${member.userId}`).update({ status: 'suspended' }),
    /** Requests the deletion and runs its own trigger, but no trigger of another feature. */
    async deleteMember(actor = member) {
      await requireOk(deleteAccount(services, actor, {}));
      await eraseMemberData(services, actor.userId);
    },
    exportMember: async () =>
      text(serializeAccountData(services, await authorizeUser(services, member.userId, 'account'))),
  };
}
