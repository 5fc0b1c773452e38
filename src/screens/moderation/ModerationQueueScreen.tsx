import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ModerationCase } from '@lichthof/domain/moderation/cases';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useContentPadding } from '@/components/layout/useContentPadding';
import { CaseCard } from '@/components/moderation/CaseCard';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { CardListSkeleton } from '@/components/status/Skeleton';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useListProps } from '@/components/status/useListProps';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDecidedCases, useOpenCases } from '@/queries/moderation/moderation';
import { GUTTER } from '@/theme/theme';

const EMPTY_ICONS = { open: ShieldCheck, decided: ScrollText };

const renderCase: ListRenderItem<ModerationCase> = ({ item }) => <CaseCard moderationCase={item} />;

export function ModerationQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const [tab, setTab] = useState<'open' | 'decided'>('open');
  const openCases = useOpenCases();
  const decidedCases = useDecidedCases(tab === 'decided');
  // The number of open cases is known only once their last page is loaded.
  const openCount = openCases.nextPageStatus === 'none' ? openCases.items.length : undefined;
  const listProps = useListProps(tab === 'open' ? openCases : decidedCases, {
    skeleton: <CardListSkeleton count={3} />,
    emptyState: (
      <StatusMessage
        icon={EMPTY_ICONS[tab]}
        title={t(`moderation.queue.${tab}.emptyTitle`)}
        message={t(`moderation.queue.${tab}.emptyMessage`)}
      />
    ),
  });

  return (
    <Screen>
      <TopBar title={t('moderation.title')} />
      <OfflineBanner />
      <View style={styles.tabs}>
        <SegmentedControl
          segments={[
            { value: 'open', label: t('moderation.queue.open.tab'), count: openCount },
            { value: 'decided', label: t('moderation.queue.decided.tab') },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      <FlashList
        key={tab}
        {...listProps}
        renderItem={renderCase}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 } });
