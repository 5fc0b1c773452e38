import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameSearch, type SearchCriteria } from '@lichthof/domain/saved/savedSearches';
import { Button } from '@/components/ui/Button';
import { useDeleteSavedSearch, useSavedSearches, useSaveSearch } from '@/queries/saved/savedSearches';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toast';

/** Saves a market search, or deletes it if it is saved. `query` must contain at least one term. */
export function SaveSearchButton({ query, filter }: SearchCriteria): ReactNode {
  const { t } = useTranslation();
  const savedSearch = useSavedSearches().items.find((search) => isSameSearch(search, { query, filter }));
  const { mutate: saveSearch, isPending } = useSaveSearch();
  const { mutate: deleteSearch } = useDeleteSavedSearch();

  function confirmSaving(): void {
    playHaptic('success');
    showToast(t('saved.searches.confirmation'));
  }

  if (savedSearch) {
    return (
      <Button
        isSmall
        tone="surface"
        icon={BellRing}
        label={t('saved.searches.saved')}
        onPress={() => deleteSearch(savedSearch.id)}
      />
    );
  }
  return (
    <Button
      isSmall
      tone="tonal"
      icon={BellPlus}
      label={t('saved.searches.save')}
      isBusy={isPending}
      onPress={() => saveSearch({ query, filter }, { onSuccess: confirmSaving })}
    />
  );
}
