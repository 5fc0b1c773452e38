import { FlashList } from '@shopify/flash-list';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasPendingActions, type ModerationCase } from '@lichthof/domain/moderation/cases';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useContentPadding } from '@/components/layout/useContentPadding';
import { CaseActions } from '@/components/moderation/CaseActions';
import { CaseLog } from '@/components/moderation/CaseLog';
import { EvidenceView } from '@/components/moderation/EvidenceView';
import { ReportCard } from '@/components/moderation/ReportCard';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { CardListSkeleton } from '@/components/status/Skeleton';
import { useListProps } from '@/components/status/useListProps';
import { Card, SectionHeader } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useCase, useCaseReports } from '@/queries/moderation/moderation';
import type { ScreenProps } from '@/screens/screenProps';

function CaseDetail({ moderationCase }: { moderationCase: ModerationCase }): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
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
        contentContainerStyle={contentPadding}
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
        title={t(moderationCase ? `moderation.targetTypes.${moderationCase.targetType}` : 'moderation.title')}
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
});
