import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { isChatWithFormerMember } from '@lichthof/domain/accountData/formerMember';
import { getPartner, type Conversation } from '@lichthof/domain/chat/conversations';
import { Avatar } from '@/components/members/Avatar';
import { IconTile } from '@/components/ui/Icon';
import { useAccount } from '@/queries/accounts/session';
import { getTintName } from '@/theme/colors';

export function ConversationAvatar({ conversation, size }: { conversation: Conversation; size: number }): ReactNode {
  const userId = useAccount().id;
  if (isChatWithFormerMember(conversation)) return <IconTile icon={UserRound} tone="neutral" size={size} isRound />;
  if (conversation.kind === 'direct') return <Avatar profile={getPartner(conversation, userId)} size={size} />;
  return <IconTile icon={Users} tone={getTintName(conversation.id)} size={size} isRound />;
}
