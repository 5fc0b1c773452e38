import { isFormerMember } from '@lichthof/domain/accountData/formerMember';
import type { Profile } from '@lichthof/domain/accounts/users';
import { getPartner, type Conversation } from '@lichthof/domain/chat/conversations';
import { i18n } from './i18n';

export function formatMemberName({ id, displayName }: Pick<Profile, 'id' | 'displayName'>): string {
  return isFormerMember(id) ? i18n.t('accountData.formerMember') : displayName;
}

export function formatConversationTitle(conversation: Conversation, userId: string): string {
  return conversation.kind === 'group' ? conversation.name : formatMemberName(getPartner(conversation, userId));
}
