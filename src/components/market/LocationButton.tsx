import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CityPickerSheet, InstitutionPickerSheet } from '@/components/institutions/InstitutionPickers';
import { useAccount } from '@/queries/accounts/session';
import { useMarketLocation } from '@/queries/market/listings';
import { setMarketFilters } from '@/stores/marketFilters';
import { showActionMenu, type MenuAction } from '@/stores/overlays';
import { ToolbarButton } from './ToolbarButton';

export function LocationButton(): ReactNode {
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
