import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';
import type { Attachment } from '@lichthof/domain/media/media';
import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { createStyles, GUTTER, RADII, useTheme } from '@/theme/theme';

const GALLERY_MAX_HEIGHT = 324;
/** The content below covers this much of the gallery. */
export const GALLERY_OVERLAP = 24;

/** Leaves room for the price on a short screen. */
export function useGalleryHeight(): number {
  return Math.min(GALLERY_MAX_HEIGHT, useWindowDimensions().height * 0.4);
}

export function ListingGallery({ photos }: { photos: Attachment[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const height = useGalleryHeight();
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialNumToRender={1}
        windowSize={3}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            aria-label={t('media.photoPosition', { position: index + 1, total: photos.length })}
            onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
          >
            {/* The grid has cached the thumbnail, so it shows at once while the original loads. */}
            <MediaImage mediaKey={item.key} style={{ width, height }} />
            <MediaImage mediaKey={item.key} size="original" style={styles.original} />
          </Pressable>
        )}
      />
      <LinearGradient colors={[`${colors.onPhoto}D9`, `${colors.onPhoto}00`]} style={styles.statusBarFade} />
      {photos.length > 1 && (
        <Row gap={5} aria-hidden style={styles.counter}>
          <Icon icon={ImageIcon} size={13} color="onPhoto" />
          <Text
            variant="captionStrong"
            color="onPhoto"
          >{`${Math.min(pageIndex + 1, photos.length)}/${photos.length}`}</Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  original: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  statusBarFade: { position: 'absolute', top: 0, right: 0, left: 0, height: 84, pointerEvents: 'none' },
  counter: {
    position: 'absolute',
    right: GUTTER,
    bottom: GALLERY_OVERLAP + 10,
    minHeight: 24,
    paddingHorizontal: 9,
    borderRadius: RADII.round,
    backgroundColor: colors.photoControl,
    pointerEvents: 'none',
  },
}));
