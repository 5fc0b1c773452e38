import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';

export const TOP_BAR_HEIGHT = 56;
const BUTTON_GAP = 8;

interface TopBarProps {
  title?: string;
  /** Shows a close button instead of the back arrow. */
  isModal?: boolean;
  /** Buttons before `trailing` that every reader has, such as Share. */
  quickActions?: ReactNode;
  onBack?: () => void;
  /** Null gives the space at the end to `children`. */
  trailing?: ReactNode;
  /** Replaces the centred title. */
  children?: ReactNode;
}

export function TopBar({ title, isModal, quickActions, onBack, trailing, children }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [quickActionsWidth, setQuickActionsWidth] = useState(0);
  return (
    <Row gap={BUTTON_GAP} style={styles.bar}>
      <IconButton
        icon={isModal ? X : ArrowLeft}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.center}>
        {children ?? (
          <Row gap={0} style={styles.title}>
            <View style={[styles.titleOffset, { width: quickActions ? quickActionsWidth + BUTTON_GAP : 0 }]} />
            <Text
              variant="headline"
              role="heading"
              isCentered
              numberOfLines={2}
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            >
              {title}
            </Text>
          </Row>
        )}
      </View>
      {quickActions && (
        <Row onLayout={({ nativeEvent }) => setQuickActionsWidth(nativeEvent.layout.width)}>{quickActions}</Row>
      )}
      {trailing !== null && <Row style={styles.trailing}>{trailing}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOP_BAR_HEIGHT, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
  center: { flex: 1 },
  title: { justifyContent: 'center' },
  // Keeps the title centred on the screen, and yields its space first to a title that needs it.
  titleOffset: { flexShrink: 1000 },
  trailing: { minWidth: 40, justifyContent: 'flex-end' },
});
