import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useIsShortScreen } from '@/components/ui/useIsShortScreen';
import { createStyles } from '@/theme/theme';

export function StatusIllustration({ icon }: { icon: LucideIcon }): ReactNode {
  const styles = useStyles();
  if (useIsShortScreen()) return null;
  return (
    <View aria-hidden style={styles.circle}>
      <View style={styles.sun} />
      <View style={styles.backTile} />
      <View style={styles.tile}>
        <Icon icon={icon} size={42} color="primary" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  circle: { width: 168, height: 168, alignSelf: 'center', borderRadius: 84, backgroundColor: colors.primaryContainer },
  sun: {
    position: 'absolute',
    top: 8,
    right: 2,
    width: 48,
    height: 48,
    borderRadius: 24,
    backgroundColor: colors.accent,
  },
  backTile: {
    position: 'absolute',
    top: 54,
    left: 30,
    width: 84,
    height: 84,
    borderRadius: 24,
    backgroundColor: colors.bubbleOwn,
    transform: [{ rotate: '-12deg' }],
  },
  tile: {
    position: 'absolute',
    top: 42,
    left: 44,
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
  },
}));
