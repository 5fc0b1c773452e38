import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@lichthof/domain/accounts/signIn';
import { Input } from '@/components/forms/Input';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { createStyles, RADII } from '@/theme/theme';

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** A whole code that is pasted after `previousCode` replaces it. Other input beyond the last box is dropped. */
function getNextCode(previousCode: string, text: string): string {
  const digits = normalizeSignInCode(text);
  const isPastedCode = digits.length === previousCode.length + SIGN_IN_CODE_LENGTH;
  return isPastedCode ? digits.slice(-SIGN_IN_CODE_LENGTH) : digits.slice(0, SIGN_IN_CODE_LENGTH);
}

/** Draws one box per digit under a single transparent input, so that pasting and autofill work. */
export function CodeInput({ label, code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <Row gap={5} aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === SIGN_IN_CODE_LENGTH / 2 && styles.groupStart,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title2" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <Input
        aria-label={label}
        value={code}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        // With `caretHidden`, Android shows no paste menu.
        cursorColor="transparent"
        selectionColor="transparent"
        style={styles.input}
        onChangeText={(text) => onChange(getNextCode(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flex: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.inset,
    borderColor: colors.borderStrong,
  },
  groupStart: { marginLeft: 10 },
  activeBox: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}, 0 0 0 4px ${colors.primaryContainer}`,
  },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
