import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import { InstitutionPickerSheet } from '@/components/institutions/InstitutionPickers';
import { FilterChip } from '@/components/search/FilterChip';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useAccount } from '@/queries/accounts/session';
import { SkillFilterSheet } from './SkillFilterSheet';

interface ProjectFiltersProps {
  institution: InstitutionSummary | undefined;
  skill: string | undefined;
  skillSuggestions: string[];
  onInstitutionChange: (institution: InstitutionSummary | undefined) => void;
  onSkillChange: (skill: string | undefined) => void;
}

export function ProjectFilters(props: ProjectFiltersProps): ReactNode {
  const { institution, skill, skillSuggestions, onInstitutionChange, onSkillChange } = props;
  const { t } = useTranslation();
  const ownInstitution = useAccount().institution;
  const [openSheet, setOpenSheet] = useState<'skill' | 'institution' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isOwnInstitution = institution?.id === ownInstitution.id;
  return (
    <>
      <ChipRow>
        <Chip
          label={ownInstitution.shortName}
          isSelected={isOwnInstitution}
          onPress={() => onInstitutionChange(isOwnInstitution ? undefined : ownInstitution)}
        />
        <FilterChip
          name={t('common.institution')}
          selectedLabel={isOwnInstitution ? undefined : institution?.shortName}
          onOpen={() => setOpenSheet('institution')}
          onClear={() => onInstitutionChange(undefined)}
        />
        <FilterChip
          name={t('projects.filter.skill')}
          selectedLabel={skill}
          onOpen={() => setOpenSheet('skill')}
          onClear={() => onSkillChange(undefined)}
        />
      </ChipRow>
      {openSheet === 'skill' && (
        <SkillFilterSheet suggestions={skillSuggestions} onSelect={onSkillChange} onClose={closeSheet} />
      )}
      {openSheet === 'institution' && (
        <InstitutionPickerSheet selected={institution?.id} onSelect={onInstitutionChange} onClose={closeSheet} />
      )}
    </>
  );
}
