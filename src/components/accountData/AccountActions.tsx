import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useExportAction } from '@/components/accounts/useExportAction';
import { useSignOutAction } from '@/components/accounts/useSignOutAction';
import { ListGroup, ListRow } from '@/components/ui/ListRow';

interface ActionRowProps {
  icon: LucideIcon;
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

function ActionRow({ icon, label, isBusy, onPress }: ActionRowProps): ReactNode {
  if (isBusy) return <ListRow icon={icon} label={label} trailing={<ActivityIndicator size={18} />} />;
  return <ListRow icon={icon} label={label} trailing={null} onPress={onPress} />;
}

/** The last group of Settings. */
export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportAction = useExportAction();
  const signOutAction = useSignOutAction();
  return (
    <ListGroup>
      <ActionRow icon={Download} {...exportAction} />
      <ActionRow icon={LogOut} {...signOutAction} />
      <ListRow
        icon={Trash}
        tone="danger"
        label={t('accountData.deletion.label')}
        trailing={null}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
