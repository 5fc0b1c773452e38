import { FlashList } from '@shopify/flash-list';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BlockedMemberRow } from '@/components/blocking/BlockedMemberRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TopBar } from '@/components/layout/TopBar';
import { useContentPadding } from '@/components/layout/useContentPadding';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { StatusMessage } from '@/components/status/StatusMessage';
import { getRowPosition } from '@/components/ui/CardRow';
import { Text } from '@/components/ui/Text';
import { useBlockedUserIds } from '@/stores/blocks';

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const blockedUserIds = useBlockedUserIds();
  return (
    <Screen>
      <TopBar title={t('blocking.title')} />
      <OfflineBanner />
      {blockedUserIds.length === 0 ? (
        <ScreenScrollView>
          <StatusMessage icon={Ban} title={t('blocking.empty.title')} message={t('blocking.empty.message')} />
        </ScreenScrollView>
      ) : (
        <FlashList
          data={blockedUserIds}
          keyExtractor={(userId) => userId}
          renderItem={({ item: userId, index }) => (
            <BlockedMemberRow userId={userId} {...getRowPosition(index, blockedUserIds.length)} />
          )}
          ListHeaderComponent={
            <Text variant="bodySmall" color="textSecondary" style={styles.explanation}>
              {t('blocking.explanation')}
            </Text>
          }
          contentContainerStyle={{ ...contentPadding, paddingTop: 4 }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ explanation: { paddingBottom: 12 } });
