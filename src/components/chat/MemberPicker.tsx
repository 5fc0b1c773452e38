import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListProps } from '@/components/status/useListProps';
import { StatusMessage } from '@/components/status/StatusMessage';
import { SectionHeader } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { SelectionMark } from '@/components/ui/RadioRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useChatPartners } from '@/queries/chat/groups';
import { GUTTER } from '@/theme/theme';
import { CardRowsSkeleton } from './CardRow';
import { MemberSummary } from './MemberSummary';

interface MemberPickerProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  excludedIds?: string[];
  /** Scrolls with the list, above its title. */
  header?: ReactElement;
}

/** Lets the member choose among the people they have a direct chat with. */
export function MemberPicker({ selectedIds, onChange, excludedIds = [], header }: MemberPickerProps): ReactNode {
  const { t } = useTranslation();
  const listProps = useListProps(useChatPartners(excludedIds), {
    skeleton: <CardRowsSkeleton />,
    emptyState: (
      <StatusMessage
        icon={Users}
        title={t('chat.group.noCandidatesTitle')}
        message={t('chat.group.noCandidatesMessage')}
      />
    ),
  });
  return (
    <FlashList
      {...listProps}
      ItemSeparatorComponent={null}
      extraData={selectedIds}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column gap={20} style={styles.header}>
          {header}
          <SectionHeader title={t('chat.group.candidates')}>
            <Text variant="label" color={selectedIds.length > 0 ? 'primary' : 'textTertiary'} aria-live="polite">
              {t('chat.group.selectedCount', { count: selectedIds.length })}
            </Text>
          </SectionHeader>
        </Column>
      }
      renderItem={({ item: profile }) => {
        const isSelected = selectedIds.includes(profile.id);
        return (
          <Touchable
            role="checkbox"
            aria-label={profile.displayName}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() =>
              onChange(isSelected ? selectedIds.filter((id) => id !== profile.id) : [...selectedIds, profile.id])
            }
          >
            <MemberSummary profile={profile}>
              <SelectionMark role="checkbox" isSelected={isSelected} />
            </MemberSummary>
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { paddingTop: 8, paddingBottom: 4 },
});
