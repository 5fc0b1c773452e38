import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ContextRef } from '@lichthof/domain/chat/conversations';
import { FORM_OPTIONS, type Routes, type Tab } from './routeTypes';

export interface ChatParams {
  /** `contextRef` attaches that card to the next message. */
  ChatRoom: { conversationId: string; contextRef?: ContextRef };
  Outbox: undefined;
  NewGroup: undefined;
  GroupDetail: { conversationId: string };
  AddGroupMembers: { conversationId: string };
}

export const CHATS_TAB: Tab = {
  name: 'Chats',
  titleKey: 'chat.tab',
  icon: MessageCircle,
  getComponent: () => require('@/screens/chat/ChatsScreen').ChatsScreen,
};

export const CHAT_ROUTES: Routes<ChatParams> = {
  ChatRoom: { getComponent: () => require('@/screens/chat/ChatRoomScreen').ChatRoomScreen },
  Outbox: { getComponent: () => require('@/screens/chat/OutboxScreen').OutboxScreen },
  NewGroup: { getComponent: () => require('@/screens/chat/NewGroupScreen').NewGroupScreen, options: FORM_OPTIONS },
  GroupDetail: { getComponent: () => require('@/screens/chat/GroupDetailScreen').GroupDetailScreen },
  AddGroupMembers: {
    getComponent: () => require('@/screens/chat/AddGroupMembersScreen').AddGroupMembersScreen,
    options: FORM_OPTIONS,
  },
};
