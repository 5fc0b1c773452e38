import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/colors';
import { createStyles, RADII } from '@/theme/theme';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  isFocused?: boolean;
  isLocked?: boolean;
  trailing?: ReactNode;
  /** Handles a press on the frame, such as focusing the input inside it. */
  onPress?: () => void;
  children: ReactNode;
}

/** The frame of every form field: a permanent label above the value, and the error or hint below. */
export function Field({ label, error, hint, isFocused, isLocked, trailing, onPress, children }: FieldProps): ReactNode {
  const styles = useStyles();

  function getLabelColor(): ColorName {
    if (error) return 'error';
    if (isLocked) return 'onPrimaryContainer';
    return isFocused ? 'primary' : 'textTertiary';
  }

  return (
    <Column gap={8}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={[styles.frame, isLocked && styles.locked, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        <Column fills>
          <Text variant="caption" color={getLabelColor()}>
            {label}
          </Text>
          {children}
        </Column>
        {trailing}
      </Pressable>
      <ErrorText message={error} />
      {hint !== undefined && !error && (
        <Text variant="caption" color="textTertiary" style={styles.hint}>
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderWidth: 1,
    borderRadius: RADII.field,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  locked: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  focused: {
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.primary}, 0 0 0 5px ${colors.primaryContainer}`,
  },
  invalid: {
    borderColor: colors.error,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.error}, 0 0 0 5px ${colors.errorContainer}`,
  },
  hint: { paddingHorizontal: 14 },
}));
