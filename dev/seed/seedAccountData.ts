import { deleteAccount } from '@lichthof/functions/accountData/deleteAccount';
import { getProfileRef } from '@lichthof/functions/accounts/references';
import { openDirectConversation } from '@lichthof/functions/chat/directConversations';
import { createPost } from '@lichthof/functions/feed/posts';
import { createMember, requireOk, sendText } from './actors';
import { DELETED_AUTHOR_POST_ID } from './fixedIds';
import { backdateServices, DAY_MINUTES, type SeedContext } from './seedContext';

const GRADUATE = { email: 'nils.brandt@campus.tu-berlin.de', displayName: 'Nils Brandt', program: 'Chemie' };
export const DELETED_AUTHOR = { email: 'ida.lorenz@uni-kiel.de', displayName: 'Ida Lorenz', program: 'Geografie' };

/** Leaves `hannah` a chat with a deleted account. */
async function seedFormerMemberChat({ services, members: { hannah } }: SeedContext): Promise<void> {
  const earlierServices = backdateServices(services, 5 * DAY_MINUTES);
  const graduate = await createMember(earlierServices, GRADUATE);
  const { conversationId } = await requireOk(
    openDirectConversation(earlierServices, hannah, { userId: graduate.userId }),
  );
  await sendText(earlierServices, hannah, conversationId, 'Hast du noch deine Protokolle aus dem OC-Praktikum?');
  const answer = 'Die liegen jetzt bei der Fachschaft. Ich bin fertig mit dem Studium, viel Erfolg dir!';
  await sendText(earlierServices, graduate, conversationId, answer);
  await requireOk(deleteAccount(services, graduate, {}));
}

/** Preserves the short interval of an account deletion in which the profile is gone and a post still links to it. */
async function seedDeletedAuthorPost({ services }: SeedContext): Promise<void> {
  const earlierServices = backdateServices(services, 20 * DAY_MINUTES);
  const author = await createMember(earlierServices, DELETED_AUTHOR);
  const fields = { type: 'idea', title: 'Danke für fünf gute Jahre', body: 'Macht es gut!', tags: [] };
  await requireOk(createPost(earlierServices, author, { ...fields, id: DELETED_AUTHOR_POST_ID, attachmentKeys: [] }));
  await getProfileRef(services.firestore, author.userId).delete();
}

export async function seedAccountData(context: SeedContext): Promise<void> {
  await seedFormerMemberChat(context);
  await seedDeletedAuthorPost(context);
}
