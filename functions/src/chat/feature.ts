import { LOW_LATENCY_OPTIONS, type Feature } from '@lichthof/functions/core/feature';
import { deleteConversationData } from './deleteConversationData';
import { openDirectConversation } from './directConversations';
import { createGroup, leaveGroup, updateGroup } from './groups';
import { sendMessage } from './messages';
import { pushMessage } from './pushMessage';

export const chatFeature: Feature = {
  operations: { openDirectConversation, createGroup, updateGroup, leaveGroup, sendMessage },
  triggers: {
    onMessageCreated: { collection: 'messages', event: 'created', run: pushMessage },
    onConversationDeleted: { collection: 'conversations', event: 'deleted', run: deleteConversationData },
  },
  runtimeOptions: {
    sendMessage: LOW_LATENCY_OPTIONS,
    // A run reads three documents for each of up to 200 members at once.
    onMessageCreated: { memory: '1GiB' },
  },
};
