import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MARKET_SORTS } from '@lichthof/domain/market/filters';
import { CityPickerSheet, InstitutionPickerSheet } from '@/components/institutions/InstitutionPickers';
import { OpenSavedButton } from '@/components/saved/OpenSavedButton';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/queries/accounts/session';
import { useMarketLocation } from '@/queries/market/listings';
import { selectMarketSort, setMarketFilters, useMarketFiltersStore } from '@/stores/marketFilters';
import { showActionMenu, showChoiceMenu, type MenuAction } from '@/stores/overlays';
import type { ColorName } from '@/theme/colors';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
  onPress: () => void;
}

function ToolbarButton({
  icon,
  label,
  accessibilityLabel,
  color = 'textSecondary',
  onPress,
}: ToolbarButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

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

function LocationButton(): ReactNode {
  const { t } = useTranslation();
  const ownInstitution = useAccount().institution;
  const { institution, city } = useMarketLocation();
  const [openPicker, setOpenPicker] = useState<'institution' | 'city' | null>(null);
  const closePicker = (): void => setOpenPicker(null);

  function openMenu(): void {
    const actions: MenuAction[] = [
      { label: t('market.filters.otherInstitution'), icon: Landmark, onPress: () => setOpenPicker('institution') },
      { label: t('market.filters.otherCity'), icon: MapPin, onPress: () => setOpenPicker('city') },
    ];
    if (institution.id !== ownInstitution.id || city !== ownInstitution.city) {
      actions.push({
        label: t('market.filters.resetLocation', { name: ownInstitution.shortName }),
        icon: RotateCcw,
        onPress: () => setMarketFilters({ scope: 'institution', otherInstitution: null, otherCity: null }),
      });
    }
    showActionMenu({ title: t('market.filters.location'), actions });
  }

  return (
    <>
      <ToolbarButton icon={MapPin} label={t('market.filters.location')} onPress={openMenu} />
      {openPicker === 'institution' && (
        <InstitutionPickerSheet
          selected={institution.id}
          onSelect={(otherInstitution) => setMarketFilters({ scope: 'institution', otherInstitution })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'city' && (
        <CityPickerSheet
          selected={city}
          onSelect={(otherCity) => setMarketFilters({ scope: 'city', otherCity })}
          onClose={closePicker}
        />
      )}
    </>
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
  button: { minHeight: 44, minWidth: 44, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
