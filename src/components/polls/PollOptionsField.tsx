import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OPTION_MAX_COUNT, OPTION_MAX_LENGTH, OPTION_MIN_COUNT } from '@lichthof/domain/polls/polls';
import { FormTextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { createEmptyOption, type PollFormValues } from './pollFormSchema';

interface PollOptionsFieldProps {
  control: Control<PollFormValues>;
  onFocusOption: (index: number) => void;
}

export function PollOptionsField({ control, onFocusOption }: PollOptionsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  return (
    <Column gap={8}>
      <SectionHeader title={t('polls.form.options')}>
        <Text variant="caption" color="textTertiary">
          {t('polls.form.optionLimit', { used: fields.length, limit: OPTION_MAX_COUNT })}
        </Text>
      </SectionHeader>
      {fields.map((field, index) => {
        const label = t('polls.form.option', { number: index + 1 });
        const isLast = index === fields.length - 1;
        const removeButton = (
          <IconButton icon={X} label={t('common.remove', { label })} tone="plain" onPress={() => remove(index)} />
        );
        return (
          <FormTextField
            key={field.id}
            control={control}
            name={`options.${index}.label`}
            label={label}
            characterLimit={OPTION_MAX_LENGTH}
            trailing={fields.length > OPTION_MIN_COUNT ? removeButton : undefined}
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={isLast ? undefined : () => onFocusOption(index + 1)}
          />
        );
      })}
      {fields.length < OPTION_MAX_COUNT && (
        <Button
          label={t('polls.form.addOption')}
          icon={Plus}
          tone="tonal"
          isSmall
          onPress={() => append(createEmptyOption(), { focusName: `options.${fields.length}.label` })}
        />
      )}
    </Column>
  );
}
