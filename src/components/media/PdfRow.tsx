import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import type { Attachment } from '@lichthof/domain/media/media';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatByteCount, joinDetails } from '@/i18n/format';
import { createStyles, RADII } from '@/theme/theme';

export function PdfRow({ attachment, isBusy }: { attachment: Attachment; isBusy?: boolean }): ReactNode {
  return (
    <Row gap={12} style={useStyles().row}>
      <IconTile icon={FileText} tone="coral" size={40} />
      <Column fills>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {attachment.fileName}
        </Text>
        <Text variant="caption" color="textTertiary">
          {joinDetails('PDF', formatByteCount(attachment.byteCount))}
        </Text>
      </Column>
      {isBusy && <ActivityIndicator size={18} />}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { padding: 10, borderRadius: RADII.inset, backgroundColor: colors.surfaceMuted },
}));
