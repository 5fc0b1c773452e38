import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, GUTTER, RADII } from '@/theme/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ModalPortal } from './ModalPortal';
import { Text } from './Text';
import { useBackHandler } from './useBackHandler';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const OPEN_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { ...OPEN_TIMING, duration: 200 };

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Leaves vertical drags on the content to the content, such as to a picker wheel. */
  hasFixedContent?: boolean;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { backdrop } = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      style={[props.style, backdrop]}
    />
  );
}

/**
 * A bottom sheet that is open while it is mounted.
 * Its children render in the root portal, outside the screen's route, so they take screen data as props.
 */
export function Sheet({ title, onClose, hasFixedContent, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = (): void => sheetRef.current?.close(CLOSE_TIMING);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const { contentRef, revealFocusedInput } = useFocusedInputScroll((y) =>
    scrollRef.current?.scrollTo({ y, animated: false }),
  );
  useBackHandler(closeSheet);

  return (
    <ModalPortal title={title} onDismiss={onClose}>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.container}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            enablePanDownToClose
            enableContentPanningGesture={!hasFixedContent}
            topInset={insets.top + 12}
            animationConfigs={OPEN_TIMING}
            backdropComponent={SheetBackdrop}
            backgroundStyle={styles.background}
            handleIndicatorStyle={styles.handle}
            onClose={onClose}
          >
            <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={revealFocusedInput}>
              <View
                ref={contentRef}
                collapsable={false}
                style={[styles.content, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}
              >
                <Row style={styles.titleRow}>
                  <Text variant="title2" role="heading" numberOfLines={2}>
                    {title}
                  </Text>
                  <IconButton icon={X} label={t('common.close')} tone="neutral" onPress={closeSheet} />
                </Row>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </ModalPortal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderRadius: RADII.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, height: 4, opacity: 0.5, backgroundColor: colors.borderStrong },
  content: { paddingHorizontal: GUTTER, gap: 12 },
  titleRow: { justifyContent: 'space-between' },
}));
