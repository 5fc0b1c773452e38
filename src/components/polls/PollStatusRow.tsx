import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { ToneName } from '@/theme/theme';

interface PollStatusRowProps {
  icon: LucideIcon;
  tone: ToneName;
  title: string;
  message: string;
}

export function PollStatusRow({ icon, tone, title, message }: PollStatusRowProps): ReactNode {
  useAnnouncement(title);
  return (
    <Row gap={12} role="status" accessible>
      <IconTile icon={icon} size={44} tone={tone} />
      <Column fills>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'error' : 'textPrimary'}>
          {title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
