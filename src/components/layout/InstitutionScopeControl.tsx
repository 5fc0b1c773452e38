import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAccount } from '@/queries/accounts/session';

export type InstitutionScope = 'institution' | 'all';

interface InstitutionScopeControlProps {
  value: InstitutionScope;
  onChange: (scope: InstitutionScope) => void;
}

export function InstitutionScopeControl({ value, onChange }: InstitutionScopeControlProps): ReactNode {
  const { t } = useTranslation();
  const { institution } = useAccount();
  return (
    <SegmentedControl
      isOnHeader
      value={value}
      onChange={onChange}
      segments={[
        { value: 'institution', label: institution.shortName, icon: Landmark, canShrink: true },
        { value: 'all', label: t('common.allInstitutions'), icon: Globe },
      ]}
    />
  );
}
