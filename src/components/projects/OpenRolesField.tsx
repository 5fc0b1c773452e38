import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_ROLES_MAX } from '@lichthof/domain/projects/projects';
import { StepperField } from '@/components/forms/StepperField';

export function OpenRolesField({ value, onChange }: { value: number; onChange: (value: number) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StepperField
      label={t('projects.form.openRoles')}
      value={value}
      valueLabel={t('projects.form.personCount', { count: value })}
      min={1}
      max={OPEN_ROLES_MAX}
      onChange={onChange}
    />
  );
}
