import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LoggedAction, Measure } from '@lichthof/domain/moderation/cases';
import { Button } from '@/components/ui/Button';
import { showConfirmation } from '@/stores/overlays';
import { ACTION_STYLES } from './actionStyles';

interface ConfirmedActionButtonProps {
  action: Exclude<LoggedAction, Measure>;
  isBusy: boolean;
  onConfirm: () => void;
}

/** The button of an action that needs a confirmation but no explanation. */
export function ConfirmedActionButton({ action, isBusy, onConfirm }: ConfirmedActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`moderation.${action}.label`);

  function confirmAction(): void {
    showConfirmation({
      title: t(`moderation.${action}.title`),
      message: t(`moderation.${action}.message`),
      confirmLabel: label,
      onConfirm,
    });
  }

  return (
    <Button
      isSmall
      tone={ACTION_STYLES[action].tone}
      label={label}
      isBusy={isBusy}
      onPress={confirmAction}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
