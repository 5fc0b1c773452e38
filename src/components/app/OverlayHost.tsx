import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { hideOverlays, useOverlaysStore, type ActionMenu, type Confirmation } from '@/stores/overlays';
import { createStyles, RADII } from '@/theme/theme';

function hideThenRun(action: () => void): void {
  hideOverlays();
  action();
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: Confirmation): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Portal>
      <Dialog visible onDismiss={hideOverlays} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.dialogContent}>
          <Text variant="title2" role="heading">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            tone={isDestructive ? 'danger' : 'primary'}
            onPress={() => hideThenRun(onConfirm)}
          />
          <Button label={cancelLabel ?? t('common.cancel')} tone="neutral" onPress={hideOverlays} />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

function ActionMenuSheet({ title, actions }: ActionMenu): ReactNode {
  return (
    <Sheet title={title} onClose={hideOverlays}>
      <Column>
        {actions.map(({ label, icon, isDestructive, isSelected = false, onPress }) =>
          icon ? (
            <ListRow
              key={label}
              icon={icon}
              label={label}
              tone={isDestructive ? 'danger' : 'neutral'}
              trailing={null}
              onPress={() => hideThenRun(onPress)}
            />
          ) : (
            <RadioRow key={label} label={label} isSelected={isSelected} onPress={() => hideThenRun(onPress)} />
          ),
        )}
      </Column>
    </Sheet>
  );
}

/** Renders the overlays that `showConfirmation` and `showActionMenu` open. */
export function OverlayHost(): ReactNode {
  const confirmation = useOverlaysStore((state) => state.confirmation);
  const menu = useOverlaysStore((state) => state.menu);
  return (
    <>
      {menu && <ActionMenuSheet {...menu} />}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: { maxHeight: '85%', borderRadius: RADII.sheet, backgroundColor: colors.surface },
  dialogContent: { paddingHorizontal: 24, paddingBottom: 24, gap: 8 },
  message: { marginBottom: 12 },
}));
