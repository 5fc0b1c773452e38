import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OptionResult } from '@lichthof/domain/polls/tallies';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatNumber, getLanguageTag } from '@/i18n/format';
import { createStyles, RADII } from '@/theme/theme';
import { ResultBar } from './ResultBar';

interface OptionResultRowProps extends OptionResult {
  isOwnChoice: boolean;
}

/** Takes primitives only, so that a vote renders just the rows whose figures change. */
export const OptionResultRow = memo(function OptionResultRow({
  label,
  count,
  percentage,
  isLeading,
  isOwnChoice,
}: OptionResultRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const share = (percentage / 100).toLocaleString(getLanguageTag(), { style: 'percent' });
  const votes = `${formatNumber(count)} ${t('polls.voteUnit', { count })}`;
  const summary = [label, votes, share, isOwnChoice && t('polls.ownChoice')].filter(Boolean).join(', ');
  return (
    <Column gap={6} accessible aria-label={summary}>
      <Row wraps gap={0}>
        <Row gap={6} style={styles.label}>
          <Text variant="bodyStrong">{label}</Text>
          {isOwnChoice && (
            <View style={styles.ownChoice}>
              <Icon icon={Check} size={12} color="onPrimary" />
            </View>
          )}
        </Row>
        <Row gap={10} style={styles.figures}>
          <Text variant="caption" color="textTertiary" style={styles.number}>
            {formatNumber(count)}
          </Text>
          <Text variant="sectionTitle" style={[styles.number, styles.share]}>
            {share}
          </Text>
        </Row>
      </Row>
      <ResultBar percentage={percentage} isLeading={isLeading} />
    </Column>
  );
});

const useStyles = createStyles(({ colors }) => ({
  label: { maxWidth: '100%' },
  figures: { marginLeft: 'auto', paddingLeft: 8 },
  ownChoice: { padding: 3, borderRadius: RADII.round, backgroundColor: colors.primary },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  share: { minWidth: 44, textAlign: 'right' },
}));
