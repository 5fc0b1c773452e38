import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';
import { Button } from '@/components/ui/Button';
import { ModalPortal } from '@/components/ui/ModalPortal';
import { Text } from '@/components/ui/Text';
import { hideOverlays, type Confirmation } from '@/stores/overlays';
import { createStyles, RADII } from '@/theme/theme';

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: Confirmation): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function confirmAction(): void {
    hideOverlays();
    onConfirm();
  }

  return (
    <ModalPortal title={title} onDismiss={hideOverlays}>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.closeDialog')}
        onDismiss={hideOverlays}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text variant="title2" role="heading">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          <Button label={confirmLabel} tone={isDestructive ? 'danger' : 'primary'} onPress={confirmAction} />
          <Button label={cancelLabel ?? t('common.cancel')} tone="neutral" onPress={hideOverlays} />
        </ScrollView>
      </Modal>
    </ModalPortal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: { maxHeight: '85%', marginHorizontal: 24, borderRadius: RADII.sheet, backgroundColor: colors.surface },
  content: { padding: 24, gap: 8 },
  message: { marginBottom: 12 },
}));
