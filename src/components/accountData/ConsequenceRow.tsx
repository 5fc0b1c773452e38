import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Translations } from '@/i18n/translations';
import type { ToneName } from '@/theme/theme';

interface ConsequenceRowProps {
  name: keyof Translations['accountData']['consequences'];
  icon: LucideIcon;
  tone: ToneName;
}

/** Explains what account deletion does to one kind of data. */
export function ConsequenceRow({ name, icon, tone }: ConsequenceRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible gap={12} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column fills gap={2}>
        <Text variant="bodyStrong">{t(`accountData.consequences.${name}.title`)}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(`accountData.consequences.${name}.detail`)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 12, alignItems: 'flex-start' } });
