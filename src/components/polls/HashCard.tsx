import Copy from 'lucide-react-native/icons/copy';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type ViewProps } from 'react-native';
import { copyText } from '@/components/sharing/copyText';
import { Card, SectionHeader } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { createStyles, RADII } from '@/theme/theme';
import { PollStatusRow } from './PollStatusRow';

const HASH_GROUP_PATTERN = /.{8}/g;

interface HashCardProps extends Pick<ViewProps, 'onLayout'> {
  resultHash: string;
  /** Undefined until the member has run Verify. */
  isMatch: boolean | undefined;
}

function VerificationStatus({ isMatch }: Pick<HashCardProps, 'isMatch'>): ReactNode {
  const { t } = useTranslation();
  if (isMatch === undefined)
    return (
      <Text variant="caption" color="textTertiary">
        {t('polls.result.explanation')}
      </Text>
    );
  return isMatch ? (
    <PollStatusRow
      icon={ShieldCheck}
      tone="tonal"
      title={t('polls.result.matchTitle')}
      message={t('polls.result.matchMessage')}
    />
  ) : (
    <PollStatusRow
      icon={ShieldAlert}
      tone="danger"
      title={t('polls.result.mismatchTitle')}
      message={t('polls.result.mismatchMessage')}
    />
  );
}

export function HashCard({ resultHash, isMatch, onLayout }: HashCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const groups = resultHash.match(HASH_GROUP_PATTERN) ?? [];

  return (
    <Card onLayout={onLayout}>
      <SectionHeader title={t('polls.result.hash')}>
        <Row gap={0}>
          <Text variant="caption" color="textTertiary">
            {t('polls.result.algorithm')}
          </Text>
          <IconButton
            icon={Copy}
            label={t('polls.result.copy')}
            tone="plain"
            style={styles.copyButton}
            onPress={() => void copyText(resultHash, t('polls.result.copied'))}
          />
        </Row>
      </SectionHeader>
      <Row wraps gap={0} accessible aria-label={`${t('polls.result.hash')} ${groups.join(' ')}`} style={styles.hash}>
        {groups.map((group, index) => (
          <Text key={index} color="textSecondary" isCentered style={styles.hashGroup}>
            {group}
          </Text>
        ))}
      </Row>
      <VerificationStatus isMatch={isMatch} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  copyButton: { marginVertical: -12, marginRight: -12 },
  hash: { padding: 8, justifyContent: 'center', borderRadius: RADII.inset, backgroundColor: colors.surfaceMuted },
  hashGroup: {
    minWidth: '25%',
    padding: 3,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 13,
    lineHeight: 18,
  },
}));
