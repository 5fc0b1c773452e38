import { randomUUID } from 'node:crypto';
import { deleteAccount } from '@lichthof/functions/accountData/deleteAccount';
import { openDirectConversation } from '@lichthof/functions/chat/directConversations';
import { sendMessage } from '@lichthof/functions/chat/messages';
import { createMember, requireOk } from './actors';
import { backdateServices, type SeedContext } from './seedContext';

const GRADUATE = { email: 'nils.brandt@campus.tu-berlin.de', displayName: 'Nils Brandt', program: 'Chemie' };
const CHAT_AGE_MINUTES = 5 * 24 * 60;

/** Leaves `hannah` a chat with a deleted account. */
export async function seedAccountData({ services, members: { hannah } }: SeedContext): Promise<void> {
  const earlierServices = backdateServices(services, CHAT_AGE_MINUTES);
  const graduate = await createMember(earlierServices, GRADUATE);
  const { conversationId } = await requireOk(
    openDirectConversation(earlierServices, hannah, { userId: graduate.userId }),
  );
  const messages = [
    { sender: hannah, text: 'Hast du noch deine Protokolle aus dem OC-Praktikum?' },
    { sender: graduate, text: 'Die liegen jetzt bei der Fachschaft. Ich bin fertig mit dem Studium, viel Erfolg dir!' },
  ];
  for (const { sender, text } of messages) {
    await requireOk(sendMessage(earlierServices, sender, { id: randomUUID(), conversationId, text }));
  }
  await requireOk(deleteAccount(services, graduate, {}));
}
