import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { usePushPermission, useShowPermissionDialog } from '@/queries/notifications/push';

/** Renders only while the system withholds pushes, and offers the way to allow them. */
export function PushPermissionCard(): ReactNode {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const showPermissionDialog = useShowPermissionDialog();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={BellOff} tone="caution" />
        <Column fills>
          <Text variant="bodyStrong">{t('notifications.permission.title')}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('notifications.permission.message')}
          </Text>
        </Column>
      </Row>
      <Button
        isSmall
        tone="tonal"
        label={t(`notifications.permission.${permission}`)}
        onPress={permission === 'denied' ? () => void openSettings() : showPermissionDialog}
      />
    </Card>
  );
}
