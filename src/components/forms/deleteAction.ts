import Trash from 'lucide-react-native/icons/trash-2';
import { i18n } from '@/i18n/i18n';
import { showConfirmation, type Confirmation, type MenuAction } from '@/stores/overlays';

/** Returns the "Delete" entry of a menu, which asks `confirmation` first. */
export function createDeleteAction(confirmation: Pick<Confirmation, 'title' | 'message' | 'onConfirm'>): MenuAction {
  const label = i18n.t('common.delete');
  return {
    label,
    icon: Trash,
    isDestructive: true,
    onPress: () => showConfirmation({ ...confirmation, confirmLabel: label, isDestructive: true }),
  };
}
