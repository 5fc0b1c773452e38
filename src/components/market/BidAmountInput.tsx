import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AMOUNT_MAX_CENTS, parseAmountCents } from '@lichthof/domain/market/amounts';
import { Input } from '@/components/forms/Input';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatAmountInput } from '@/i18n/marketFormat';
import { createStyles, RADII } from '@/theme/theme';
import { TYPOGRAPHY } from '@/theme/typography';

/** Longer text needs a smaller font to fit between the step buttons at 320 dp. */
const LARGE_FONT_MAX_LENGTH = 6;
/** The width of a digit, relative to the font size. */
const DIGIT_WIDTH_RATIO = 0.62;

interface BidAmountInputProps {
  text: string;
  onChange: (text: string) => void;
  minimumCents: number;
  incrementCents: number;
  isInvalid: boolean;
}

/** An amount that can be typed, or stepped by the auction's increment. */
export function BidAmountInput({
  text,
  onChange,
  minimumCents,
  incrementCents,
  isInvalid,
}: BidAmountInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('auctions.bid.amount');
  const amountCents = parseAmountCents(text) ?? 0;
  const variant = text.length > LARGE_FONT_MAX_LENGTH ? 'title1' : 'display';
  const width = Math.max(text.length, 1) * DIGIT_WIDTH_RATIO * TYPOGRAPHY[variant].fontSize;
  const buttonProps = { tone: 'neutral', size: 44, haptic: 'selection', shapeStyle: styles.stepButton } as const;

  function stepAmount(stepCents: number): void {
    onChange(formatAmountInput(Math.min(Math.max(amountCents + stepCents, minimumCents), AMOUNT_MAX_CENTS)));
  }

  return (
    <Row style={[styles.frame, isInvalid && styles.invalidFrame]}>
      <IconButton
        {...buttonProps}
        icon={Minus}
        label={t('common.decrease', { label })}
        isDisabled={amountCents <= minimumCents}
        onPress={() => stepAmount(-incrementCents)}
      />
      <Row fills gap={6} style={styles.amount}>
        <Input
          aria-label={label}
          value={text}
          onChangeText={onChange}
          keyboardType="decimal-pad"
          selectTextOnFocus
          allowFontScaling={false}
          style={[TYPOGRAPHY[variant], styles.input, { width }]}
        />
        <Text variant={variant} allowFontScaling={false} aria-hidden style={styles.currency}>
          €
        </Text>
      </Row>
      <IconButton
        {...buttonProps}
        icon={Plus}
        label={t('common.increase', { label })}
        isDisabled={amountCents >= AMOUNT_MAX_CENTS}
        onPress={() => stepAmount(incrementCents)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: 76,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderRadius: RADII.card,
    borderColor: colors.primary,
    boxShadow: `0 0 0 4px ${colors.primaryContainer}`,
  },
  invalidFrame: { borderColor: colors.error, boxShadow: `0 0 0 4px ${colors.errorContainer}` },
  stepButton: { borderRadius: RADII.field },
  amount: { justifyContent: 'center' },
  input: { minWidth: 44, minHeight: 48, flexShrink: 1, textAlign: 'right' },
  currency: { flexShrink: 0 },
}));
