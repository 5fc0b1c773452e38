import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupMemberRow } from '@/components/chat/GroupMemberRow';
import { GroupOverview } from '@/components/chat/GroupOverview';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useContentPadding } from '@/components/layout/useContentPadding';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { getRowPosition } from '@/components/ui/CardRow';
import { useGroup } from '@/queries/chat/groups';
import type { ScreenProps } from '@/screens/screenProps';

export function GroupDetailScreen({ route }: ScreenProps<'GroupDetail'>): ReactNode {
  const { t } = useTranslation();
  const group = useGroup(route.params.conversationId);
  const contentPadding = useContentPadding();
  return (
    <Screen>
      <TopBar title={t('chat.group.details')} />
      <OfflineBanner />
      {group ? (
        <FlashList
          data={group.memberIds}
          keyExtractor={(userId) => userId}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
          ListHeaderComponent={<GroupOverview group={group} />}
          renderItem={({ item: userId, index }) => (
            <GroupMemberRow group={group} userId={userId} {...getRowPosition(index, group.memberIds.length)} />
          )}
        />
      ) : (
        <DocumentStatus document={group} />
      )}
    </Screen>
  );
}
