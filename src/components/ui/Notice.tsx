import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme, type ToneName } from '@/theme/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  tone?: ToneName;
  icon?: LucideIcon;
}

export function Notice({ message, tone = 'neutral', icon: Glyph = Info }: NoticeProps): ReactNode {
  const { fill, foreground } = useTheme().tones[tone];
  return (
    <Row gap={10} style={[styles.notice, { backgroundColor: fill }]}>
      <Glyph size={20} color={foreground} />
      <Text variant="bodySmall" style={[styles.message, { color: foreground }]}>
        {message}
      </Text>
    </Row>
  );
}

/** Shows `message` as an error beside its cause, and nothing without one. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap={6} role="alert" accessible style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon icon={CircleAlert} size={18} color="error" />
      </View>
      <Text variant="label" color="error">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, alignItems: 'flex-start', borderRadius: RADII.field },
  message: { flex: 1 },
  error: { alignItems: 'flex-start' },
  errorIcon: { paddingTop: 1 },
});
