import type { Feature } from '@lichthof/functions/core/feature';
import { openDirectConversation } from './directConversations';
import { createGroup, leaveGroup, updateGroup } from './groups';
import { deleteConversationData, sendMessage } from './messages';

export const chatFeature: Feature = {
  operations: { openDirectConversation, createGroup, updateGroup, leaveGroup, sendMessage },
  triggers: {
    onConversationDeleted: { collection: 'conversations', event: 'deleted', run: deleteConversationData },
  },
};
