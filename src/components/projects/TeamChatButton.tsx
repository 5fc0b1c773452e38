import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

/** Is busy while `conversationId` is null, which lasts until the server has added the member. */
export function TeamChatButton({ conversationId }: { conversationId: string | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openChat(): void {
    if (conversationId !== null) navigation.navigate('ChatRoom', { conversationId });
  }

  return (
    <Button label={t('projects.teamChat')} icon={MessagesSquare} isBusy={conversationId === null} onPress={openChat} />
  );
}
