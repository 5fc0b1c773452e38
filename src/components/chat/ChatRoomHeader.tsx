import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getPartner,
  type Conversation,
  type DirectConversation,
  type GroupConversation,
} from '@lichthof/domain/chat/conversations';
import { useBlockAction } from '@/components/blocking/useBlockAction';
import { TopBar } from '@/components/layout/TopBar';
import { createReportAction } from '@/components/moderation/reportAction';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinDetails } from '@/i18n/format';
import { formatConversationTitle } from '@/i18n/memberNames';
import { useAccount } from '@/queries/accounts/session';
import { useMute } from '@/queries/chat/readPositions';
import { showActionMenu, type MenuAction } from '@/stores/overlays';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';
import { ConversationAvatar } from './ConversationAvatar';
import { useLeaveGroupAction } from './useLeaveGroupAction';

interface HeaderBarProps {
  conversation: Conversation;
  subtitle: string;
  /** Opens the profile or the group's details. Pressing the title does the same. */
  detailAction: MenuAction;
  /** Follow the mute action in the menu. */
  actions: MenuAction[];
}

function HeaderBar({ conversation, subtitle, detailAction, actions }: HeaderBarProps): ReactNode {
  const { t } = useTranslation();
  const title = formatConversationTitle(conversation, useAccount().id);
  const { isMuted, setIsMuted } = useMute(conversation.id);
  const muteAction = {
    label: t(isMuted ? 'chat.room.unmute' : 'chat.room.mute'),
    icon: isMuted ? Bell : BellOff,
    onPress: () => setIsMuted(!isMuted),
  };
  return (
    <TopBar
      trailing={
        <IconButton
          icon={Ellipsis}
          label={t('common.options')}
          onPress={() => showActionMenu({ title, actions: [detailAction, muteAction, ...actions] })}
        />
      }
    >
      <Touchable
        aria-label={joinDetails(title, subtitle, isMuted && t('chat.list.muted'))}
        onPress={detailAction.onPress}
        style={styles.identity}
      >
        <ConversationAvatar conversation={conversation} size={40} />
        <Column fills>
          <Row gap={6}>
            <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
              {title}
            </Text>
            {isMuted && <Icon icon={BellOff} size={14} color="textTertiary" />}
          </Row>
          <Text variant="caption" color="textTertiary" numberOfLines={1} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        </Column>
      </Touchable>
    </TopBar>
  );
}

function DirectHeader({ conversation }: { conversation: DirectConversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partner = getPartner(conversation, useAccount().id);
  return (
    <HeaderBar
      conversation={conversation}
      subtitle={joinDetails(partner.program, partner.institution.shortName)}
      detailAction={{
        label: t('chat.room.viewProfile'),
        icon: UserRound,
        onPress: () => navigation.navigate('MemberProfile', { userId: partner.id }),
      }}
      actions={[createReportAction({ type: 'user', item: partner }), useBlockAction(partner)]}
    />
  );
}

function GroupHeader({ group }: { group: GroupConversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = group.adminId === useAccount().id;
  return (
    <HeaderBar
      conversation={group}
      subtitle={t('chat.group.memberCount', { count: group.memberIds.length })}
      detailAction={{
        label: t('chat.group.details'),
        icon: Info,
        onPress: () => navigation.navigate('GroupDetail', { conversationId: group.id }),
      }}
      actions={[
        ...(isAdmin ? [] : [createReportAction({ type: 'conversation', item: group })]),
        useLeaveGroupAction(group),
      ]}
    />
  );
}

export function ChatRoomHeader({ conversation }: { conversation: Conversation }): ReactNode {
  return conversation.kind === 'direct' ? (
    <DirectHeader conversation={conversation} />
  ) : (
    <GroupHeader group={conversation} />
  );
}

const styles = StyleSheet.create({
  identity: { minHeight: 44, paddingLeft: 4, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
