import { randomUUID } from 'node:crypto';
import { GROUP_NAME_MAX_LENGTH } from '@lichthof/domain/chat/groups';
import { MESSAGE_MAX_LENGTH } from '@lichthof/domain/chat/messages';
import { requireOk, sendText } from '@lichthof/dev/seed/actors';
import type { SeedContext } from '@lichthof/dev/seed/seedContext';
import { openDirectConversation } from '@lichthof/functions/chat/directConversations';
import { createGroup } from '@lichthof/functions/chat/groups';
import { createLongText } from './createLongText';

const LONG_URL = `https://www.muho-mannheim.de/${'pruefungsordnung'.repeat(5)}`;

/** Creates a direct chat and a group that `longest` administers. */
export async function seedLongestChats({ services, members }: SeedContext): Promise<void> {
  const { longest, longestPartner } = members;

  const { conversationId } = await requireOk(
    openDirectConversation(services, longest, { userId: longestPartner.userId }),
  );
  await sendText(services, longest, conversationId, createLongText(MESSAGE_MAX_LENGTH));
  await sendText(services, longestPartner, conversationId, LONG_URL);

  const group = { id: randomUUID(), name: createLongText(GROUP_NAME_MAX_LENGTH, 'Längste Gruppe') };
  await requireOk(createGroup(services, longest, { ...group, memberIds: [longestPartner.userId] }));
  await sendText(services, longestPartner, group.id, LONG_URL);
}
