import Copy from 'lucide-react-native/icons/copy';
import { copyText } from '@/components/sharing/copyText';
import { i18n } from '@/i18n/i18n';
import type { MenuAction } from '@/stores/overlays';

export function createCopyAction(text: string): Required<Pick<MenuAction, 'label' | 'icon' | 'onPress'>> {
  return {
    label: i18n.t('chat.message.copy'),
    icon: Copy,
    onPress: () => void copyText(text, i18n.t('chat.message.copied')),
  };
}
