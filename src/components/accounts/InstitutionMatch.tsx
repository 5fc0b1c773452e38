import CircleCheck from 'lucide-react-native/icons/circle-check';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { createStyles, RADII } from '@/theme/theme';

export function InstitutionMatch({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(`${t('accounts.welcome.institutionFound')}: ${name}`);
  return (
    <Row gap={12} accessible style={useStyles().match}>
      <IconTile icon={Landmark} tone="surface" size={40} />
      <Column fills>
        <Text variant="caption" color="onPrimaryContainer">
          {t('accounts.welcome.institutionFound')}
        </Text>
        <Text variant="label" color="onPrimaryContainer">
          {name}
        </Text>
      </Column>
      <Icon icon={CircleCheck} size={22} color="primary" />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: { padding: 10, paddingRight: 14, borderRadius: RADII.field, backgroundColor: colors.primaryContainer },
}));
