import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/members/Avatar';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/queries/accounts/session';

/** The buttons at the end of every tab's title row. */
export function HeaderActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable aria-label={t('settings.title')} hitSlop={2} onPress={() => navigation.navigate('Settings')}>
      <Avatar profile={useAccount()} size={40} />
    </Touchable>
  );
}
