import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { Attachment } from '@lichthof/domain/media/media';
import { Screen } from '@/components/layout/Screen';
import { MediaImage } from '@/components/media/MediaImage';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { LiveText } from '@/components/ui/LiveText';
import type { ScreenProps } from '@/screens/screenProps';
import { createStyles, GUTTER, RADII } from '@/theme/theme';

const PAGING_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { photos, initialIndex } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const galleryRef = useRef<GalleryRefType>(null);
  const position = t('media.photoPosition', { position: index + 1, total: photos.length });

  // A screen reader takes over the swipe gesture, so it pages through these actions.
  function showAdjacentPhoto({ nativeEvent }: AccessibilityActionEvent): void {
    const nextIndex = nativeEvent.actionName === 'increment' ? index + 1 : index - 1;
    if (photos[nextIndex]) galleryRef.current?.setIndex(nextIndex);
  }

  const renderPhoto = ({ key, aspectRatio }: Pick<Attachment, 'key' | 'aspectRatio'>): ReactElement => (
    <MediaImage
      mediaKey={key}
      size="original"
      contentFit="contain"
      style={[styles.photo, fitContainer(aspectRatio ?? 1, windowSize)]}
    />
  );

  return (
    <Screen hasHeaderGradient>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={position}
        accessibilityActions={PAGING_ACTIONS}
        onAccessibilityAction={showAdjacentPhoto}
        style={styles.backdrop}
      >
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          keyExtractor={(photo) => photo.key}
          renderItem={renderPhoto}
          onIndexChange={setIndex}
          onSwipe={(direction) => direction === 'down' && navigation.goBack()}
        />
      </View>
      <Row style={[styles.controls, { top: insets.top + 4 }]}>
        <IconButton icon={X} label={t('common.close')} tone="photo" onPress={() => navigation.goBack()} />
        <View style={styles.position}>
          <LiveText variant="label" color="onPhoto">
            {position}
          </LiveText>
        </View>
      </Row>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.photoBackdrop },
  photo: { backgroundColor: colors.photoControl },
  controls: {
    position: 'absolute',
    right: GUTTER,
    left: GUTTER,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  position: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.round,
    backgroundColor: colors.photoControl,
  },
}));
