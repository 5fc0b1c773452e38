import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, TextButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { StatusIllustration } from './StatusIllustration';

interface StatusMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; icon?: LucideIcon; isBusy?: boolean; onPress: () => void };
  link?: { label: string; onPress: () => void };
}

/** The layout of every empty and error state. */
export function StatusMessage({ icon, title, message, action, link }: StatusMessageProps): ReactNode {
  return (
    <Column gap={8} style={styles.container}>
      <StatusIllustration icon={icon} />
      <Text variant="title2" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {link && <TextButton {...link} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: 24,
    paddingVertical: 40,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { marginTop: 16 },
  action: { marginTop: 16 },
});
