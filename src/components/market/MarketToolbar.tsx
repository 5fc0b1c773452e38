import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MARKET_SORTS } from '@lichthof/domain/market/filters';
import { OpenSavedButton } from '@/components/saved/OpenSavedButton';
import { Row } from '@/components/ui/Layout';
import { selectMarketSort, useMarketFiltersStore } from '@/stores/marketFilters';
import { showChoiceMenu } from '@/stores/overlays';
import { LocationButton } from './LocationButton';
import { ToolbarButton } from './ToolbarButton';

function SortButton(): ReactNode {
  const { t } = useTranslation();
  const sort = useMarketFiltersStore((state) => state.sort);
  const title = t('market.filters.sort');
  const label = t(`market.sorts.${sort}`);
  const openMenu = (): void =>
    showChoiceMenu({
      title,
      values: MARKET_SORTS,
      selectedValue: sort,
      getLabel: (value) => t(`market.sorts.${value}`),
      onSelect: selectMarketSort,
    });
  return (
    <ToolbarButton icon={ArrowUpDown} label={label} accessibilityLabel={`${title}: ${label}`} onPress={openMenu} />
  );
}

export function MarketToolbar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wraps gap={0} style={styles.toolbar}>
      <Row gap={16}>
        <SortButton />
        <LocationButton />
      </Row>
      <Row gap={12}>
        <ToolbarButton
          icon={Package}
          label={t('market.own.title')}
          color="primary"
          onPress={() => navigation.navigate('OwnMarket')}
        />
        <OpenSavedButton />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginTop: -8, marginBottom: -10, justifyContent: 'space-between' },
});
