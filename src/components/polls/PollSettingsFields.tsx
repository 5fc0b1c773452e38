import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/queries/accounts/session';
import type { PollFormValues } from './pollFormSchema';

interface FieldsProps {
  control: Control<PollFormValues>;
}

function SwitchField({ control, name }: FieldsProps & { name: 'multi' | 'anonymous' }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const label = t(`polls.form.${name}`);
  return (
    <Row gap={12}>
      <Column fills>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textTertiary">
          {t(`polls.form.${name}Hint`)}
        </Text>
      </Column>
      <Switch label={label} value={value} onChange={onChange} />
    </Row>
  );
}

/** The fields that cannot change once the poll exists. */
export function PollSettingsFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { institution } = useAccount();
  const { value: visibility, onChange: setVisibility } = useController({ control, name: 'visibility' }).field;
  return (
    <>
      <Column gap={8}>
        <SectionHeader title={t('polls.facts.visibility')} />
        <SegmentedControl
          value={visibility}
          onChange={setVisibility}
          segments={[
            { value: 'institution', label: institution.shortName, icon: Landmark },
            { value: 'all', label: t('common.allInstitutions'), icon: Globe },
          ]}
        />
      </Column>
      <SwitchField control={control} name="anonymous" />
      <SwitchField control={control} name="multi" />
    </>
  );
}
