import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSkillKey, skillSchema } from '@lichthof/domain/projects/skills';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { getValidationMessage } from '@/i18n/errorMessages';

const MAX_SUGGESTION_COUNT = 12;

interface SkillFilterSheetProps {
  suggestions: string[];
  onSelect: (skill: string) => void;
  onClose: () => void;
}

export function SkillFilterSheet({ suggestions, onSelect, onClose }: SkillFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedSkill = skillSchema.safeParse(text);
  const matches = suggestions
    .filter((skill) => getSkillKey(skill).includes(getSkillKey(text)))
    .slice(0, MAX_SUGGESTION_COUNT);

  function selectSkill(skill: string): void {
    onSelect(skill);
    onClose();
  }

  function submitText(): void {
    setIsSubmitted(true);
    if (parsedSkill.success) selectSkill(parsedSkill.data);
  }

  return (
    <Sheet title={t('projects.filter.skillTitle')} onClose={onClose}>
      <TextField
        label={t('projects.filter.skillName')}
        placeholder={t('projects.filter.skillPlaceholder')}
        value={text}
        error={isSubmitted ? getValidationMessage(parsedSkill.error?.issues[0]?.message) : undefined}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      {matches.length > 0 && (
        <>
          <SectionHeader title={t('projects.filter.suggestions')} />
          <Row wraps>
            {matches.map((skill) => (
              <Chip key={skill} label={skill} onPress={() => selectSkill(skill)} />
            ))}
          </Row>
        </>
      )}
      <Button label={t('projects.filter.submit')} onPress={submitText} />
    </Sheet>
  );
}
