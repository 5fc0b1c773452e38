import BellRing from 'lucide-react-native/icons/bell-ring';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { SavedListingGrid } from '@/components/saved/SavedListingGrid';
import { SavedSearchList } from '@/components/saved/SavedSearchList';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GUTTER } from '@/theme/theme';

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<'listings' | 'searches'>('listings');
  return (
    <Screen>
      <TopBar title={t('saved.title')} />
      <OfflineBanner />
      <View style={styles.sections}>
        <SegmentedControl
          value={section}
          onChange={setSection}
          segments={[
            { value: 'listings', label: t('saved.listings.title'), icon: Heart },
            { value: 'searches', label: t('saved.searches.title'), icon: BellRing },
          ]}
        />
      </View>
      {section === 'listings' ? <SavedListingGrid /> : <SavedSearchList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 } });
