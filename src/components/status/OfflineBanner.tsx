import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/queries/core/connectivity';
import { createStyles, GUTTER } from '@/theme/theme';
import { FONTS } from '@/theme/typography';

/** Renders only while the app is offline. `detail` says what that means on this screen. */
export function OfflineBanner({ detail }: { detail?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <Row gap={6} accessible role="alert" style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="onInverseSurface" />
      <Text variant="caption" color="onInverseSurface">
        <NativeText style={styles.label}>{t('common.offline.label')}</NativeText>
        {` · ${detail ?? t('common.offline.cachedContent')}`}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: 36,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
    justifyContent: 'center',
    backgroundColor: colors.inverseSurface,
  },
  label: { fontFamily: FONTS.bold },
}));
