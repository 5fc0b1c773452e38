import BellRing from 'lucide-react-native/icons/bell-ring';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionedScreen } from '@/components/layout/SectionedScreen';
import { SavedListingGrid } from '@/components/saved/SavedListingGrid';
import { SavedSearchList } from '@/components/saved/SavedSearchList';

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SectionedScreen
      title={t('saved.title')}
      sections={[
        { value: 'listings', label: t('saved.listings.title'), icon: Heart, content: <SavedListingGrid /> },
        { value: 'searches', label: t('saved.searches.title'), icon: BellRing, content: <SavedSearchList /> },
      ]}
    />
  );
}
