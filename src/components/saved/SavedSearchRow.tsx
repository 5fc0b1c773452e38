import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SavedSearch } from '@lichthof/domain/saved/savedSearches';
import { CATEGORY_APPEARANCES } from '@/components/market/appearance';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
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
    <Row>
      <Touchable
        onPress={() => navigation.navigate('Search', { scope: 'listing', query, selection })}
        style={styles.link}
      >
        <IconTile {...(category ? CATEGORY_APPEARANCES[category] : ANY_CATEGORY_APPEARANCE)} />
        <Column fills>
          <Text variant="bodyStrong" numberOfLines={2}>
            {query}
          </Text>
          <Text variant="caption" color="textTertiary">
            {details}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon={Trash}
        tone="plain"
        label={t('saved.searches.delete', { query })}
        onPress={() => deleteSearch(id)}
        style={styles.deleteButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minHeight: 64, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  deleteButton: { marginRight: -10 },
});
