import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function SigningInStatus(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column fills gap={16} style={styles.status}>
      <ActivityIndicator size={32} />
      <Text color="textSecondary" isCentered>
        {t('accounts.link.signingIn')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ status: { justifyContent: 'center' } });
