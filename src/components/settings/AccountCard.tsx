import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/members/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/queries/accounts/session';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <Touchable accessibilityHint={t('profile.edit')} onPress={() => navigation.navigate('EditProfile')}>
      <Card>
        <Row gap={12}>
          <Avatar profile={account} size={48} />
          <Column fills>
            <Text variant="bodyStrong">{account.displayName}</Text>
            <Text variant="caption" color="textTertiary">
              {account.email}
            </Text>
          </Column>
          <Icon icon={ChevronRight} size={18} color="textTertiary" />
        </Row>
      </Card>
    </Touchable>
  );
}
