import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { openLink } from '@/components/ui/links';
import { Text } from '@/components/ui/Text';

interface StatementCardProps {
  /** Each part is left out if it is empty. */
  excerpt?: string;
  explanation?: string;
  contactEmail?: string;
}

function StatementPart({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={2}>
      <Text variant="caption" color="textTertiary">
        {label}
      </Text>
      {children}
    </Column>
  );
}

/** Tells a member what a decision concerns, why it was made and where to object. */
export function StatementCard({ excerpt = '', explanation = '', contactEmail = '' }: StatementCardProps): ReactNode {
  const { t } = useTranslation();
  if ([excerpt, explanation, contactEmail].every((part) => part === '')) return null;
  return (
    <Card>
      {excerpt !== '' && (
        <StatementPart label={t('moderation.statement.item')}>
          <Text>{t('moderation.quote', { text: excerpt })}</Text>
        </StatementPart>
      )}
      {explanation !== '' && (
        <StatementPart label={t('moderation.explanation.label')}>
          <Text selectable>{explanation}</Text>
        </StatementPart>
      )}
      {contactEmail !== '' && (
        <StatementPart label={t('moderation.statement.objection')}>
          <Text>{t('moderation.statement.contact')}</Text>
          <Button
            isSmall
            tone="tonal"
            icon={Mail}
            label={contactEmail}
            onPress={() => openLink(`mailto:${contactEmail}`)}
            style={styles.contact}
          />
        </StatementPart>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ contact: { marginTop: 8 } });
