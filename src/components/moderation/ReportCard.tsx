import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isSameEvidence, type Evidence, type Report } from '@lichthof/domain/moderation/reports';
import { EvidenceView } from './EvidenceView';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/i18n/format';

/** Repeats the item only if it was edited after the first report. */
export function ReportCard({ report, firstEvidence }: { report: Report; firstEvidence: Evidence | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wraps style={styles.header}>
        <Badge icon={Flag} tone="danger" label={t(`moderation.reasons.${report.reason}`)} />
        <Text variant="caption" color="textTertiary">
          {formatDateTime(report.createdAtMs)}
        </Text>
      </Row>
      {report.details !== '' && (
        <Text variant="bodySmall" selectable>
          {t('moderation.quote', { text: report.details })}
        </Text>
      )}
      {firstEvidence && !isSameEvidence(report.evidence, firstEvidence) && (
        <>
          <Notice tone="caution" message={t('moderation.case.edited')} />
          <EvidenceView evidence={report.evidence} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });
