import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import type { OpenDirectConversationRequest, OpenDirectConversationResult } from '@lichthof/domain/chat/conversations';
import type {
  CreateGroupRequest,
  GroupSavedResult,
  UpdateGroupRequest,
  UpdateGroupResult,
} from '@lichthof/domain/chat/groups';
import type { Message, SendMessageRequest, SendMessageResult } from '@lichthof/domain/chat/messages';
import { getReadPositionId, type ReadPosition } from '@lichthof/domain/chat/readPositions';
import type { Backend } from '@/services/backend';
import { callFunction, callIdempotentFunction } from './callFunction';

/** Resolves to the id of the conversation. */
export async function openDirectConversation(
  backend: Backend,
  request: OpenDirectConversationRequest,
): Promise<string> {
  const { conversationId } = await callFunction<OpenDirectConversationResult>(
    backend,
    'openDirectConversation',
    request,
  );
  return conversationId;
}

export function createGroup(backend: Backend, request: CreateGroupRequest): Promise<GroupSavedResult> {
  return callFunction<GroupSavedResult>(backend, 'createGroup', request);
}

export function updateGroup(backend: Backend, request: UpdateGroupRequest): Promise<GroupSavedResult> {
  return callFunction<UpdateGroupResult>(backend, 'updateGroup', request);
}

export async function leaveGroup(backend: Backend, conversationId: string): Promise<void> {
  await callFunction(backend, 'leaveGroup', { conversationId });
}

/** Resolves to the stored message, or to null if an earlier request stored it. */
export async function sendMessage(backend: Backend, request: SendMessageRequest): Promise<Message | null> {
  const { message } = await callIdempotentFunction<SendMessageResult>(backend, 'sendMessage', request);
  return message;
}

/** Writes only the fields that `position` has. Offline, the promise stays pending until the connection returns. */
export function saveReadPosition({ firestore }: Backend, position: ReadPosition): Promise<void> {
  const positionRef = doc(firestore, 'readPositions', getReadPositionId(position.userId, position.conversationId));
  return setDoc(positionRef, { ...position, updatedAt: serverTimestamp() }, { merge: true });
}
