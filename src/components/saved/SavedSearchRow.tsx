import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedSearch } from '@lichthof/domain/saved/savedSearches';
import { CATEGORY_APPEARANCES } from '@/components/market/appearance';
import { StoredQueryRow } from '@/components/search/StoredQueryRow';
import { joinDetails } from '@/i18n/format';
import { useDeleteSavedSearch } from '@/queries/saved/savedSearches';

const ANY_CATEGORY_APPEARANCE = { icon: Search, tone: 'tonal' } as const;

export function SavedSearchRow({ search }: { search: SavedSearch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: deleteSearch } = useDeleteSavedSearch();
  const { id, query, institution, filter } = search;
  const { city, category, mode } = filter;
  const selection = { institution: institution ?? undefined, city, category, mode };
  const details = joinDetails(
    institution?.shortName ?? city ?? t('market.filters.everywhere'),
    category && t(`market.categories.${category}`),
    mode && t(`market.modes.${mode}`),
  );

  return (
    <StoredQueryRow
      query={query}
      details={details}
      tile={category ? CATEGORY_APPEARANCES[category] : ANY_CATEGORY_APPEARANCE}
      onPress={() => navigation.navigate('Search', { scope: 'listing', query, selection })}
      removal={{ icon: Trash, label: t('saved.searches.delete', { query }), onPress: () => deleteSearch(id) }}
    />
  );
}
