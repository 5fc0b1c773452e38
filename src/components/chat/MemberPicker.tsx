import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Profile } from '@lichthof/domain/accounts/users';
import { getQueryTerms } from '@lichthof/domain/search/tokens';
import { MemberSummary } from '@/components/members/MemberSummary';
import { SearchField } from '@/components/search/SearchField';
import { CardRowsSkeleton } from '@/components/status/CardRowsSkeleton';
import { useListProps } from '@/components/status/useListProps';
import { StatusMessage } from '@/components/status/StatusMessage';
import { SectionHeader } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { SelectionMark } from '@/components/ui/RadioRow';
import { LiveText } from '@/components/ui/LiveText';
import { Touchable } from '@/components/ui/Touchable';
import { useMemberCandidates } from '@/queries/search/memberCandidates';
import { GUTTER } from '@/theme/theme';

interface MemberPickerProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  excludedIds?: string[];
  /** Scrolls with the list, above its title. */
  header?: ReactElement;
}

/** Lets the member choose among their chat partners and the people they find by name. */
export function MemberPicker({ selectedIds, onChange, excludedIds = [], header }: MemberPickerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [chosenProfiles, setChosenProfiles] = useState<Profile[]>([]);
  const isSearching = getQueryTerms(query).length > 0;

  function toggleMember(profile: Profile): void {
    const isSelected = selectedIds.includes(profile.id);
    onChange(isSelected ? selectedIds.filter((id) => id !== profile.id) : [...selectedIds, profile.id]);
    if (!chosenProfiles.some(({ id }) => id === profile.id)) setChosenProfiles([profile, ...chosenProfiles]);
  }

  const listProps = useListProps(useMemberCandidates({ query, chosenProfiles, excludedIds }), {
    skeleton: <CardRowsSkeleton />,
    emptyState: (
      <StatusMessage
        icon={Users}
        title={t(isSearching ? 'search.members.emptyTitle' : 'chat.group.noCandidatesTitle')}
        message={t(isSearching ? 'search.members.emptyMessage' : 'chat.group.noCandidatesMessage')}
      />
    ),
  });
  return (
    <FlashList
      {...listProps}
      ItemSeparatorComponent={null}
      // Only search results can be refreshed, and on Android a new refresh control would remount the focused input.
      refreshControl={undefined}
      extraData={selectedIds}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column gap={20} style={styles.header}>
          {header}
          <SearchField value={query} onChangeText={setQuery} placeholder={t('search.placeholders.user')} />
          <SectionHeader title={t(isSearching ? 'search.members.title' : 'chat.group.candidates')}>
            <LiveText variant="label" color={selectedIds.length > 0 ? 'primary' : 'textTertiary'}>
              {t('chat.group.selectedCount', { count: selectedIds.length })}
            </LiveText>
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
            onPress={() => toggleMember(profile)}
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
