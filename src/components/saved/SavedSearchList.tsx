import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SAVED_SEARCH_MAX_COUNT } from '@lichthof/domain/saved/savedSearches';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { PushPermissionCard } from '@/components/notifications/PushPermissionCard';
import { ListStatus } from '@/components/status/LoadStatus';
import { CardListSkeleton } from '@/components/status/Skeleton';
import { StatusMessage } from '@/components/status/StatusMessage';
import { ListGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useSavedSearches } from '@/queries/saved/savedSearches';
import { SavedSearchRow } from './SavedSearchRow';

export function SavedSearchList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searches = useSavedSearches();

  if (searches.items.length === 0) {
    const action = {
      label: t('saved.searches.empty.action'),
      icon: Search,
      onPress: () => navigation.navigate('Search', { scope: 'listing' }),
    };
    const emptyState = (
      <StatusMessage
        icon={BellRing}
        title={t('saved.searches.empty.title')}
        message={t('saved.searches.empty.message')}
        action={action}
      />
    );
    return (
      <ScreenScrollView>
        <View>
          <ListStatus list={searches} skeleton={<CardListSkeleton count={2} />} emptyState={emptyState} />
        </View>
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <ListGroup>
        {searches.items.map((search) => (
          <SavedSearchRow key={search.id} search={search} />
        ))}
      </ListGroup>
      <Text variant="bodySmall" color="textSecondary" isCentered>
        {t('saved.searches.summary', { used: searches.items.length, limit: SAVED_SEARCH_MAX_COUNT })}
      </Text>
      <PushPermissionCard />
    </ScreenScrollView>
  );
}
