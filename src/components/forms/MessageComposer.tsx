import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { z } from 'zod/v3';
import { ActionBar } from '@/components/layout/ActionBar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getValidationMessage } from '@/i18n/errorMessages';
import { saveTextDraft, useTextDraft, type TextDraft } from '@/stores/textDrafts';
import { createStyles } from '@/theme/theme';
import { FONTS } from '@/theme/typography';
import { Input } from './Input';

const TEXT_PADDING = { paddingHorizontal: 16, paddingTop: 11, paddingBottom: 11 };

interface MessageComposerProps {
  /** The text is stored under this key as it is typed. The caller clears it once it is sent. */
  draftKey: string;
  placeholder: string;
  schema: z.ZodType<string>;
  onSend: (draft: TextDraft) => void;
  isSending?: boolean;
  error?: string;
  leading?: ReactNode;
}

/** The input bar of a comment thread or chat. */
export function MessageComposer(props: MessageComposerProps): ReactNode {
  const { draftKey, placeholder, schema, onSend, isSending, error, leading } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = useTextDraft(draftKey);
  const [validationError, setValidationError] = useState<string>();

  function sendDraft(): void {
    if (!draft) return;
    const result = schema.safeParse(draft.text);
    setValidationError(result.error?.issues[0]?.message);
    if (result.success) onSend({ id: draft.id, text: result.data });
  }

  return (
    <ActionBar>
      <ErrorText message={getValidationMessage(validationError) ?? error} />
      <Row style={styles.row}>
        {leading}
        <View style={styles.field}>
          {/* A multiline input keeps its height on iOS when code clears it, so this text sizes the empty one. */}
          {!draft && (
            <Text aria-hidden style={styles.sizingText}>
              {placeholder}
            </Text>
          )}
          <Input
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            value={draft?.text ?? ''}
            style={[styles.input, !draft && styles.emptyInput]}
            onChangeText={(text) => {
              setValidationError(undefined);
              saveTextDraft(draftKey, text);
            }}
          />
        </View>
        {isSending ? (
          <View style={styles.spinner}>
            <ActivityIndicator size={20} />
          </View>
        ) : (
          <IconButton
            icon={ArrowUp}
            label={t('common.send')}
            size={44}
            tone={draft?.text.trim() ? 'primary' : 'tonal'}
            haptic="impact"
            onPress={sendDraft}
          />
        )}
      </Row>
    </ActionBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { alignItems: 'flex-end' },
  field: { flex: 1 },
  sizingText: { ...TEXT_PADDING, opacity: 0 },
  emptyInput: { position: 'absolute', width: '100%', height: '100%' },
  input: {
    ...TEXT_PADDING,
    minHeight: 44,
    maxHeight: 132,
    borderRadius: 22,
    fontFamily: FONTS.medium,
    backgroundColor: colors.surfaceMuted,
  },
  spinner: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
}));
