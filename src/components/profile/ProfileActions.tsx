import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Profile } from '@lichthof/domain/accounts/users';
import { useBlockAction } from '@/components/blocking/useBlockAction';
import { useOpenDirectChat } from '@/components/chat/useOpenDirectChat';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useIsBlocked } from '@/stores/blocks';

export function OwnProfileActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      isSmall
      tone="neutral"
      icon={Pencil}
      label={t('profile.edit')}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
}

export function MemberActions({ member }: { member: Profile }): ReactNode {
  const { t } = useTranslation();
  const isBlocked = useIsBlocked(member.id);
  const { label, icon, onPress } = useBlockAction(member);
  const { openChat, isPending } = useOpenDirectChat();
  return (
    <Row wraps>
      {!isBlocked && (
        <Button
          isSmall
          icon={MessageCircle}
          label={t('profile.message')}
          isBusy={isPending}
          onPress={() => openChat({ userId: member.id })}
          style={styles.action}
        />
      )}
      <Button isSmall tone="neutral" icon={icon} label={label} onPress={onPress} style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
