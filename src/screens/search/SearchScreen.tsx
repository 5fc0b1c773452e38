import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { truncateText } from '@lichthof/domain/core/text';
import type { SearchType } from '@lichthof/domain/search/search';
import { getQueryTerms } from '@lichthof/domain/search/tokens';
import { KeyboardLayout } from '@/components/layout/KeyboardLayout';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { SaveSearchButton } from '@/components/saved/SaveSearchButton';
import { ListingFilterChips } from '@/components/search/ListingFilterChips';
import { toListingFilter, useMarketSelection, type ListingSelection } from '@/components/search/listingSelection';
import { RecentSearches } from '@/components/search/RecentSearches';
import { SearchField } from '@/components/search/SearchField';
import { SearchResultList } from '@/components/search/SearchResultList';
import { SearchScopeControl } from '@/components/search/SearchScopeControl';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useSearchResults } from '@/queries/search/search';
import type { ScreenProps } from '@/screens/screenProps';
import { addRecentSearch } from '@/stores/recentSearches';
import { GUTTER } from '@/theme/theme';

const QUOTED_QUERY_MAX_LENGTH = 30;

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const marketSelection = useMarketSelection();
  const [query, setQuery] = useState(route.params.query ?? '');
  const [scope, setScope] = useState(route.params.scope);
  const [selection, setSelection] = useState<ListingSelection>(
    route.params.selection ?? (scope === 'listing' ? marketSelection : {}),
  );
  const filter = scope === 'listing' ? toListingFilter(selection) : {};
  const results = useSearchResults(query, scope, filter);
  const hasTerms = getQueryTerms(query).length > 0;
  const saveRecentQuery = (): void => addRecentSearch(query);

  /** The overview is not filtered, so the full list that it links to is not either. */
  function showAllOfType(type: SearchType): void {
    setSelection({});
    setScope(type);
  }

  function renderEmptyState(): ReactElement {
    const isFiltered = Object.keys(filter).length > 0;
    return (
      <StatusMessage
        icon={SearchX}
        title={t('search.empty.title', { query: truncateText(query, QUOTED_QUERY_MAX_LENGTH) })}
        message={t(isFiltered ? 'search.empty.filteredMessage' : 'search.empty.message')}
        action={isFiltered ? { label: t('market.empty.clearFilters'), onPress: () => setSelection({}) } : undefined}
        link={scope === 'all' ? undefined : { label: t('search.empty.searchAll'), onPress: () => setScope('all') }}
      />
    );
  }

  return (
    <Screen>
      <KeyboardLayout>
        <TopBar trailing={null}>
          <SearchField
            autoFocus={route.params.query === undefined}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={saveRecentQuery}
            placeholder={t(`search.placeholders.${scope}`)}
            isBusy={hasTerms && results.isOutdated}
          />
        </TopBar>
        <SearchScopeControl value={scope} onChange={setScope} />
        {scope === 'listing' && (
          <View style={styles.filters}>
            <ListingFilterChips selection={selection} onChange={setSelection} />
            {hasTerms && <SaveSearchButton query={query} filter={filter} />}
          </View>
        )}
        <OfflineBanner detail={t('search.offline')} />
        {hasTerms ? (
          <SearchResultList
            key={scope}
            list={results}
            emptyState={renderEmptyState()}
            onOpenResult={saveRecentQuery}
            onShowAll={scope === 'all' ? showAllOfType : undefined}
          />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          >
            {query.trim() === '' ? (
              <RecentSearches onSelect={setQuery} />
            ) : (
              <StatusMessage icon={Search} title={t('search.noTerms.title')} message={t('search.noTerms.message')} />
            )}
          </ScrollView>
        )}
      </KeyboardLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 2 * GUTTER },
});
