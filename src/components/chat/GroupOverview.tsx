import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GroupConversation } from '@lichthof/domain/chat/conversations';
import { SectionHeader } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/queries/accounts/session';
import { useMute } from '@/queries/chat/readPositions';
import { ContextCard } from './contextCards';
import { ConversationAvatar } from './ConversationAvatar';
import { RenameGroupSheet } from './RenameGroupSheet';
import { useLeaveGroupAction } from './useLeaveGroupAction';

/** The name and actions of a group, above its member list. */
export function GroupOverview({ group }: { group: GroupConversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = group.adminId === useAccount().id;
  const { isMuted, setIsMuted } = useMute(group.id);
  const { label, icon, onPress } = useLeaveGroupAction(group);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Column gap={16} style={styles.overview}>
      <Column gap={12} style={styles.identity}>
        <ConversationAvatar conversation={group} size={84} />
        <Text variant="title2" role="heading" isCentered style={styles.name}>
          {group.name}
        </Text>
      </Column>
      {group.contextRef && <ContextCard contextRef={group.contextRef} />}
      <ListGroup>
        <ListRow
          icon={BellOff}
          label={t('chat.room.mute')}
          trailing={<Switch label={t('chat.room.mute')} value={isMuted} onChange={setIsMuted} />}
        />
        {isAdmin && (
          <ListRow
            icon={UserPlus}
            label={t('chat.group.addMembers')}
            onPress={() => navigation.navigate('AddGroupMembers', { conversationId: group.id })}
          />
        )}
        {isAdmin && <ListRow icon={Pencil} label={t('chat.group.rename')} onPress={() => setIsRenaming(true)} />}
        <ListRow icon={icon} label={label} tone="danger" trailing={null} onPress={onPress} />
      </ListGroup>
      <SectionHeader title={t('chat.group.memberCount', { count: group.memberIds.length })} />
      {isRenaming && <RenameGroupSheet group={group} onClose={() => setIsRenaming(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: 4, paddingBottom: 8 },
  identity: { alignItems: 'center' },
  name: { alignSelf: 'stretch' },
});
