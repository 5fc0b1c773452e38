import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Conversation } from '@lichthof/domain/chat/conversations';
import type { Message } from '@lichthof/domain/chat/messages';
import { getDocumentRef } from '@lichthof/functions/core/firestore';

export function getConversationRef(firestore: Firestore, conversationId: string): DocumentReference<Conversation> {
  return getDocumentRef(firestore, 'conversations', conversationId);
}

export function getMessageRef(firestore: Firestore, messageId: string): DocumentReference<Message> {
  return getDocumentRef(firestore, 'messages', messageId);
}
