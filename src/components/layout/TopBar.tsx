import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/theme/theme';

interface TopBarProps {
  title?: string;
  /** Shows a close button instead of the back arrow. */
  isModal?: boolean;
  onBack?: () => void;
  trailing?: ReactNode;
  /** Replaces the centred title. */
  children?: ReactNode;
}

export function TopBar({ title, isModal, onBack, trailing, children }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.bar}>
      <IconButton
        icon={isModal ? X : ArrowLeft}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.center}>
        {children ?? (
          <Text variant="headline" role="heading" isCentered numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <Row style={styles.trailing}>{trailing}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
  center: { flex: 1 },
  trailing: { minWidth: 40, justifyContent: 'flex-end' },
});
