import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isFormerMember } from '@lichthof/domain/accountData/formerMember';
import type { Profile } from '@lichthof/domain/accounts/users';
import { getPartner, type GroupConversation } from '@lichthof/domain/chat/conversations';
import type { CreateGroupRequest, GroupSavedResult, UpdateGroupRequest } from '@lichthof/domain/chat/groups';
import { createGroup, leaveGroup, updateGroup } from '@/api/chat';
import { i18n } from '@/i18n/i18n';
import { useAccount } from '@/queries/accounts/session';
import type { ListState } from '@/queries/core/listState';
import { useEarlierAttempts } from '@/queries/core/useEarlierAttempts';
import type { Backend } from '@/services/backend';
import { useServices } from '@/services/services';
import { saveTextDraft } from '@/stores/textDrafts';
import { showToast } from '@/stores/toast';
import { useConversation, useConversations } from './conversations';
import { getMessageDraftKey } from './messages';
import { useDiscardMessages, useOutboxMessages } from './outbox';

function reportOmittedMembers({ omittedCount }: GroupSavedResult): void {
  if (omittedCount > 0) showToast(i18n.t('chat.group.omitted', { count: omittedCount }));
}

export function useGroup(conversationId: string): GroupConversation | null | undefined {
  const conversation = useConversation(conversationId);
  return conversation?.kind === 'direct' ? null : conversation;
}

async function overwriteGroup(
  backend: Backend,
  { id, name, memberIds }: CreateGroupRequest,
  earlierAttempts: CreateGroupRequest[],
): Promise<GroupSavedResult> {
  for (const earlierId of new Set(earlierAttempts.flatMap((attempt) => attempt.memberIds))) {
    if (!memberIds.includes(earlierId)) await updateGroup(backend, { conversationId: id, removedMemberId: earlierId });
  }
  return updateGroup(backend, { conversationId: id, name, addedMemberIds: memberIds });
}

export function useCreateGroup(): UseMutationResult<GroupSavedResult, Error, CreateGroupRequest> {
  const { backend } = useServices();
  const recordAttempt = useEarlierAttempts<CreateGroupRequest>();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(request) {
      const earlierAttempts = recordAttempt(request);
      const result = await createGroup(backend, request);
      return earlierAttempts.length > 0 ? overwriteGroup(backend, request, earlierAttempts) : result;
    },
    onSuccess: reportOmittedMembers,
  });
}

export function useUpdateGroup({ hasInlineError = false } = {}): UseMutationResult<
  GroupSavedResult,
  Error,
  UpdateGroupRequest
> {
  const { backend } = useServices();
  return useMutation({
    meta: { hasInlineError },
    mutationFn: (request) => updateGroup(backend, request),
    onSuccess: reportOmittedMembers,
  });
}

/**
 * Leaving also discards the draft and the unsent messages of the group.
 * `onLeft` runs even if the caller has unmounted, which the lost access can cause before the response arrives.
 */
export function useLeaveGroup(conversationId: string, onLeft: () => void): UseMutationResult<void, Error, void> {
  const { backend } = useServices();
  const unsentMessages = useOutboxMessages(conversationId);
  const discardMessages = useDiscardMessages();
  return useMutation({
    mutationFn: () => leaveGroup(backend, conversationId),
    onSuccess() {
      discardMessages(unsentMessages);
      saveTextDraft(getMessageDraftKey(conversationId), '');
      onLeft();
    },
  });
}

/** Lists the other members of the direct chats, except `excludedIds`. */
export function useChatPartners(excludedIds: string[]): ListState<Profile> {
  const userId = useAccount().id;
  const list = useConversations('direct');
  const partners = list.items.flatMap((conversation) =>
    conversation.kind === 'direct' ? getPartner(conversation, userId) : [],
  );
  return { ...list, items: partners.filter(({ id }) => !excludedIds.includes(id) && !isFormerMember(id)) };
}
