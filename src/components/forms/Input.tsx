import { use, type ReactNode, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { TextPrimitivesContext } from '@/components/ui/textPrimitives';
import { createStyles, useTheme } from '@/theme/theme';
import { FONTS } from '@/theme/typography';

/** Makes the return key of a single-line input focus the following input, with the keyboard kept open. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} satisfies TextInputProps;

/** A themed text input without a frame. */
export function Input({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { colors, isDark } = useTheme();
  const { TextInput: NativeTextInput } = use(TextPrimitivesContext);
  return (
    <NativeTextInput
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.chartMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      returnKeyType={props.multiline ? 'default' : 'done'}
      {...props}
      style={[useStyles().input, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The surrounding frame shows the focus.
  input: {
    minHeight: 22,
    padding: 0,
    fontFamily: FONTS.semiBold,
    fontSize: 15,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
