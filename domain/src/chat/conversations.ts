import { z } from 'zod/v3';
import type { Profile } from '@lichthof/domain/accounts/users';
import { idSchema } from '@lichthof/domain/core/ids';
import type { NotFoundResult } from '@lichthof/domain/core/results';

export const contextRefSchema = z.object({ type: z.enum(['listing', 'project']), id: idSchema }).strict();
/** The listing or project that a conversation or message is about. */
export type ContextRef = z.infer<typeof contextRefSchema>;

export const openDirectConversationRequestSchema = z
  .object({ userId: idSchema, contextRef: contextRefSchema.nullish() })
  .strict();
export type OpenDirectConversationRequest = z.input<typeof openDirectConversationRequestSchema>;
export type OpenDirectConversationResult =
  { status: 'ok'; conversationId: string } | NotFoundResult | { status: 'blocked' };

/** What the chat list shows of the latest message. */
export interface MessagePreview {
  id: string;
  senderId: string;
  senderName: string;
  text: string | null;
  hasImage: boolean;
  isDeleted: boolean;
}

interface ConversationFields {
  id: string;
  /** In the order of joining. */
  memberIds: string[];
  /** The latest linked item. */
  contextRef: ContextRef | null;
  messageCount: number;
  messageCountBySender: Record<string, number>;
  /** A change tells the app that its cached messages hold deleted content. */
  deletedMessageCount: number;
  lastMessage: MessagePreview | null;
  /** The sort key of the chat list. While it is null, the conversation is in no list. */
  lastMessageAtMs: number | null;
  hidden: boolean;
  createdAtMs: number;
}

export interface DirectConversation extends ConversationFields {
  kind: 'direct';
  /** A map rather than an array, so that a query can find each embedded profile. */
  profiles: { first: Profile; second: Profile };
}

export interface GroupConversation extends ConversationFields {
  kind: 'group';
  name: string;
  adminId: string;
  creatorId: string;
}

export type Conversation = DirectConversation | GroupConversation;
export type ConversationKind = Conversation['kind'];

/** The id is a function of the pair, so two members have one conversation whoever opens it. */
export function getDirectConversationId(userIdA: string, userIdB: string): string {
  return [userIdA, userIdB].sort().join('_');
}

/** Returns the other member's id if `conversationId` is that of a direct conversation of `userId`. */
export function getDirectPartnerId(conversationId: string, userId: string): string | undefined {
  const memberIds = conversationId.split('_');
  return memberIds.includes(userId) ? memberIds.find((id) => id !== userId) : undefined;
}

export function getPartner({ profiles }: DirectConversation, userId: string): Profile {
  return profiles.first.id === userId ? profiles.second : profiles.first;
}

/** Returns the fields that every conversation starts with. */
export function getInitialConversationFields(
  createdAtMs: number,
): Omit<ConversationFields, 'id' | 'memberIds' | 'contextRef' | 'lastMessageAtMs'> {
  return {
    messageCount: 0,
    messageCountBySender: {},
    deletedMessageCount: 0,
    lastMessage: null,
    hidden: false,
    createdAtMs,
  };
}
