import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { z } from 'zod/v3';
import { ActionBar } from '@/components/layout/ActionBar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/Notice';
import { getValidationMessage } from '@/i18n/errorMessages';
import { saveTextDraft, useTextDraft, type TextDraft } from '@/stores/textDrafts';
import { createStyles } from '@/theme/theme';
import { FONTS } from '@/theme/typography';
import { Input } from './Input';

const LINE_HEIGHT = 22;
const INPUT_PADDING = 11;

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
  // A multiline input keeps its last height on iOS when its value is cleared by code.
  const emptyHeight = LINE_HEIGHT * useWindowDimensions().fontScale + 2 * INPUT_PADDING;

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
        <Input
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          value={draft?.text ?? ''}
          style={[styles.input, !draft && { height: emptyHeight }]}
          onChangeText={(text) => {
            setValidationError(undefined);
            saveTextDraft(draftKey, text);
          }}
        />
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
  input: {
    flex: 1,
    minHeight: 44,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    borderRadius: 22,
    fontFamily: FONTS.medium,
    backgroundColor: colors.surfaceMuted,
  },
  spinner: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
}));
