import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusMessage } from '@/components/status/StatusMessage';
import { TextButton } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { clearRecentSearches, removeRecentSearch, useRecentSearchesStore } from '@/stores/recentSearches';

/** Explains the search until the member has used it. */
export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactNode {
  const { t } = useTranslation();
  const queries = useRecentSearchesStore((state) => state.queries);
  if (queries.length === 0)
    return <StatusMessage icon={Search} title={t('search.start.title')} message={t('search.start.message')} />;
  return (
    <Column gap={2}>
      <SectionHeader title={t('search.recent.title')}>
        <TextButton label={t('search.recent.clear')} onPress={clearRecentSearches} />
      </SectionHeader>
      <ListGroup>
        {queries.map((query) => (
          <Row key={query}>
            <Touchable onPress={() => onSelect(query)} style={styles.query}>
              <IconTile icon={Clock} tone="neutral" />
              <Text variant="bodyStrong" numberOfLines={1}>
                {query}
              </Text>
            </Touchable>
            <IconButton
              icon={X}
              tone="plain"
              label={t('common.remove', { label: query })}
              onPress={() => removeRecentSearch(query)}
              style={styles.remove}
            />
          </Row>
        ))}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  query: { flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12 },
  remove: { marginRight: -10 },
});
