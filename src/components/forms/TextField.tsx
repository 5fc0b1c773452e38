import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { countCharacters } from '@lichthof/domain/core/text';
import { Text } from '@/components/ui/Text';
import { getTargetStyle } from '@/components/ui/touchTarget';
import { getValidationMessage } from '@/i18n/errorMessages';
import { formatNumber } from '@/i18n/format';
import { FONTS } from '@/theme/typography';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';

export interface TextFieldProps
  extends Omit<TextInputProps, 'maxLength'>, Pick<FieldProps, 'label' | 'error' | 'hint' | 'trailing'> {
  value: string;
  /** Shows a counter. Longer input is kept, so that the form can name the limit. */
  characterLimit?: number;
  ref?: Ref<{ focus: () => void }>;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  const count = countCharacters(text);
  return (
    <Text variant="caption" color={count > limit ? 'error' : 'textTertiary'} style={styles.counter}>
      {`${formatNumber(count)}/${formatNumber(limit)}`}
    </Text>
  );
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  characterLimit,
  ref,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));
  const { multiline, value } = inputProps;
  const counter = characterLimit !== undefined && <CharacterCounter text={value} limit={characterLimit} />;
  const lineCounter = !multiline && (isFocused || error !== undefined) && counter;

  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      isFocused={isFocused}
      trailing={trailing ?? lineCounter}
      onPress={focusInput}
    >
      <Input
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        style={[multiline ? styles.multiline : styles.singleLine, inputProps.style]}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
      />
      {multiline && counter}
    </Field>
  );
}

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` that is bound to a react-hook-form field and shows its translated error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onBlur, onChange } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={getValidationMessage(fieldState.error?.message) ?? error}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        props.onChangeText?.(text);
      }}
    />
  );
}

const styles = StyleSheet.create({
  singleLine: getTargetStyle({ height: 22 }),
  multiline: { minHeight: 96, maxHeight: 220, fontFamily: FONTS.medium, lineHeight: 22, textAlignVertical: 'top' },
  counter: { flexShrink: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
