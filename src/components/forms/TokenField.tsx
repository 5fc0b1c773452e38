import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { getValidationMessage } from '@/i18n/errorMessages';
import { TextField } from './TextField';

interface TokenFieldProps {
  label: string;
  /** Includes the tokens of the text that is still being typed, so submitting the form loses none. */
  values: string[];
  onChange: (values: string[]) => void;
  parseTokens: (text: string) => string[];
  schema: z.ZodType<string[]>;
  prefix?: string;
}

/** Edits a list of short texts, such as tags. A comma or the return key turns the typed text into a chip. */
export function TokenField({ label, values, onChange, parseTokens, schema, prefix = '' }: TokenFieldProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState({ text: '', tokens: [] as string[] });
  const chips = values.filter((value) => !typed.tokens.includes(value));
  const error = schema.safeParse(values).error?.issues[0]?.message;

  function changeText(text: string, isComplete: boolean): void {
    const tokens = [...new Set(parseTokens(text))].filter((token) => !chips.includes(token));
    const nextValues = [...chips, ...tokens];
    onChange(nextValues);
    setTyped(isComplete && schema.safeParse(nextValues).success ? { text: '', tokens: [] } : { text, tokens });
  }

  return (
    <Column gap={10}>
      {chips.length > 0 && (
        <Row wraps>
          {chips.map((chip) => (
            <Chip
              key={chip}
              label={`${prefix}${chip}`}
              accessibilityLabel={t('common.remove', { label: chip })}
              tone="tonal"
              trailingIcon={X}
              onPress={() => onChange(values.filter((value) => value !== chip))}
            />
          ))}
        </Row>
      )}
      <TextField
        label={label}
        value={typed.text}
        error={getValidationMessage(error)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(text) => changeText(text, text.endsWith(','))}
        onSubmitEditing={() => changeText(typed.text, true)}
      />
    </Column>
  );
}
