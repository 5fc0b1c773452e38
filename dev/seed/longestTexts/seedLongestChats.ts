import { randomUUID } from 'node:crypto';
import { GROUP_NAME_MAX_LENGTH } from '@lichthof/domain/chat/groups';
import { MESSAGE_MAX_LENGTH } from '@lichthof/domain/chat/messages';
import { requireOk, type Actor } from '@lichthof/dev/seed/actors';
import type { SeedContext } from '@lichthof/dev/seed/seedContext';
import { storeBlock } from '@lichthof/dev/seed/seedNotifications';
import { openDirectConversation } from '@lichthof/functions/chat/directConversations';
import { createGroup } from '@lichthof/functions/chat/groups';
import { sendMessage } from '@lichthof/functions/chat/messages';
import { createLongText } from './createLongText';

const LONG_URL = `https://www.muho-mannheim.de/${'pruefungsordnung'.repeat(5)}`;

/** Creates a direct chat, a group that `longest` administers, and a block of `longestPartner` by `sophie`. */
export async function seedLongestChats({ services, members }: SeedContext): Promise<void> {
  const { longest, longestPartner, sophie } = members;
  const sendText = (sender: Actor, conversationId: string, text: string): Promise<unknown> =>
    requireOk(sendMessage(services, sender, { id: randomUUID(), conversationId, text }));

  const { conversationId } = await requireOk(
    openDirectConversation(services, longest, { userId: longestPartner.userId }),
  );
  await sendText(longest, conversationId, createLongText(MESSAGE_MAX_LENGTH));
  await sendText(longestPartner, conversationId, LONG_URL);

  const group = { id: randomUUID(), name: createLongText(GROUP_NAME_MAX_LENGTH, 'Längste Gruppe') };
  await requireOk(createGroup(services, longest, { ...group, memberIds: [longestPartner.userId] }));
  await sendText(longestPartner, group.id, LONG_URL);

  await storeBlock(services, sophie, longestPartner);
}
