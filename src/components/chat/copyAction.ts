import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { i18n } from '@/i18n/i18n';
import type { MenuAction } from '@/stores/overlays';
import { showToast } from '@/stores/toast';

async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast(i18n.t('chat.message.copied'));
}

export function createCopyAction(text: string): Required<Pick<MenuAction, 'label' | 'icon' | 'onPress'>> {
  return { label: i18n.t('chat.message.copy'), icon: Copy, onPress: () => void copyText(text) };
}
