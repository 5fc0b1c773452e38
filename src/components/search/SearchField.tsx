import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { QUERY_MAX_LENGTH } from '@lichthof/domain/search/search';
import { Input } from '@/components/forms/Input';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { createStyles, RADII } from '@/theme/theme';

const ICON_SIZE = 20;

interface SearchFieldProps extends Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing'> {
  value: string;
  onChangeText: (value: string) => void;
  isBusy?: boolean;
}

export function SearchField({ isBusy, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearInput(): void {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <Row style={[styles.field, isFocused && styles.focusedField]}>
      {isBusy ? <ActivityIndicator size={ICON_SIZE} /> : <Icon icon={Search} size={ICON_SIZE} color="primary" />}
      <Input
        {...inputProps}
        ref={inputRef}
        aria-label={t('search.queryLabel')}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={QUERY_MAX_LENGTH}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton icon={CircleX} tone="plain" label={t('search.clear')} onPress={clearInput} />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    paddingLeft: 12,
    borderWidth: 2,
    borderRadius: RADII.round,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.primary },
  input: { flex: 1, minWidth: 0, minHeight: 44, marginVertical: -2 },
}));
