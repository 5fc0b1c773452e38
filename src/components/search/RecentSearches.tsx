import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusMessage } from '@/components/status/StatusMessage';
import { TextButton } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListRow';
import { clearRecentSearches, removeRecentSearch, useRecentSearchesStore } from '@/stores/recentSearches';
import { StoredQueryRow } from './StoredQueryRow';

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
          <StoredQueryRow
            key={query}
            query={query}
            tile={{ icon: Clock, tone: 'neutral' }}
            onPress={() => onSelect(query)}
            removal={{ icon: X, label: t('common.remove', { label: query }), onPress: () => removeRecentSearch(query) }}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
