import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@lichthof/domain/accounts/users';
import { useBlockAction } from '@/components/blocking/useBlockAction';
import { Button } from '@/components/ui/Button';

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
  const { label, icon, onPress } = useBlockAction(member);
  return <Button isSmall tone="neutral" icon={icon} label={label} onPress={onPress} />;
}
