import { FlashList } from '@shopify/flash-list';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasPendingActions, type ModerationCase } from '@lichthof/domain/moderation/cases';
import { isSameEvidence, type Evidence, type Report } from '@lichthof/domain/moderation/reports';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { CaseActions } from '@/components/moderation/CaseActions';
import { CaseLog } from '@/components/moderation/CaseLog';
import { EvidenceView } from '@/components/moderation/EvidenceView';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { CardListSkeleton } from '@/components/status/Skeleton';
import { useListProps } from '@/components/status/useListProps';
import { Badge } from '@/components/ui/Badge';
import { Card, SectionHeader } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/i18n/format';
import { useCase, useCaseReports } from '@/queries/moderation/moderation';
import type { ScreenProps } from '@/screens/screenProps';
import { GUTTER } from '@/theme/theme';

/** Repeats the item only if it was edited after the first report. */
function ReportCard({ report, firstEvidence }: { report: Report; firstEvidence: Evidence | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wraps style={styles.reportHeader}>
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

function CaseDetail({ moderationCase }: { moderationCase: ModerationCase }): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const { id, evidence, reportCount } = moderationCase;
  const listProps = useListProps(useCaseReports(id), {
    skeleton: <CardListSkeleton count={1} />,
    emptyState: <Notice tone="surface" message={t('moderation.case.purged')} />,
  });
  const header = (
    <Column gap={12} style={styles.header}>
      {evidence && (
        <Card>
          <EvidenceView evidence={evidence} />
          <Notice icon={Lock} message={t('moderation.case.evidence')} />
        </Card>
      )}
      <CaseLog moderationCase={moderationCase} />
      <SectionHeader title={t('moderation.case.reportCount', { count: reportCount })} />
    </Column>
  );
  return (
    <>
      <FlashList
        {...listProps}
        renderItem={({ item }) => <ReportCard report={item} firstEvidence={evidence} />}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      />
      {hasPendingActions(moderationCase) && (
        <ActionBar>
          <CaseActions moderationCase={moderationCase} />
        </ActionBar>
      )}
    </>
  );
}

export function ModerationCaseScreen({ route, navigation }: ScreenProps<'ModerationCase'>): ReactNode {
  const { t } = useTranslation();
  const moderationCase = useCase(route.params.caseId);
  const ownerId = moderationCase?.ownerId;
  return (
    <Screen>
      <TopBar
        title={moderationCase ? t(`moderation.targetTypes.${moderationCase.targetType}`) : undefined}
        trailing={
          ownerId && (
            <IconButton
              icon={UserRound}
              label={t('chat.room.viewProfile')}
              onPress={() => navigation.navigate('MemberProfile', { userId: ownerId })}
            />
          )
        }
      />
      <OfflineBanner />
      {moderationCase ? <CaseDetail moderationCase={moderationCase} /> : <DocumentStatus document={moderationCase} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, paddingBottom: 12 },
  reportHeader: { justifyContent: 'space-between' },
});
