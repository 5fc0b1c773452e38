import Ban from 'lucide-react-native/icons/ban';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ImageStyle } from 'react-native';
import type { ContextRef } from '@lichthof/domain/chat/conversations';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { LinkedText } from '@/components/ui/LinkedText';
import { openLink, splitAtLinks } from '@/components/ui/links';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playHaptic } from '@/services/haptics';
import { showActionMenu, type MenuAction } from '@/stores/overlays';
import { createStyles, RADII } from '@/theme/theme';
import { ContextCard } from './contextCards';
import { createCopyAction } from './copyAction';

const BUBBLE_MAX_WIDTH = '80%';
const CARD_WIDTH = 280;
const PHOTO_BUBBLE_WIDTH = 232;
const PHOTO_MIN_ASPECT_RATIO = 0.7;
const PHOTO_MAX_ASPECT_RATIO = 2;
const SENDER_CORNER_RADIUS = 6;

const BUBBLE_COLORS = {
  received: { text: 'textPrimary', link: 'primary' },
  sent: { text: 'onBubbleOwn', link: 'onBubbleOwn' },
  unsent: { text: 'onPrimaryContainer', link: 'onPrimaryContainer' },
} as const;

/** Crops extreme panoramas and strips, which the photo viewer shows in full. */
export function getPhotoStyle(aspectRatio: number | null): ImageStyle {
  const croppedRatio = Math.min(Math.max(aspectRatio ?? 1, PHOTO_MIN_ASPECT_RATIO), PHOTO_MAX_ASPECT_RATIO);
  return { width: '100%', aspectRatio: croppedRatio, borderRadius: RADII.field };
}

/** A screen reader treats the bubble as one element, so it reaches the links in `text` only through the menu. */
function createLinkActions(text: string): MenuAction[] {
  const urls = new Set(splitAtLinks(text).flatMap(({ url }) => url ?? []));
  return Array.from(urls, (url) => ({ label: url, icon: ExternalLink, onPress: () => openLink(url) }));
}

interface MessageBubbleProps {
  variant: keyof typeof BUBBLE_COLORS;
  /** Read out before the text, because only its side tells who sent a bubble. */
  senderName: string;
  text?: string | null;
  photo?: ReactNode;
  contextRef?: ContextRef | null;
  /** Follow the copy action in the menu that a long press opens. */
  actions: MenuAction[];
  onPhotoPress?: () => void;
}

export function MessageBubble({
  variant,
  senderName,
  text,
  photo,
  contextRef,
  actions,
  onPhotoPress,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = BUBBLE_COLORS[variant];

  function openMenu(): void {
    playHaptic('selection');
    showActionMenu({
      title: t('chat.message.title'),
      actions: text ? [...createLinkActions(text), createCopyAction(text), ...actions] : actions,
    });
  }

  const menuActionProps = {
    accessibilityActions: [{ name: 'longpress', label: t('common.options') }],
    onAccessibilityAction: openMenu,
  };
  const formatLabel = (preview: string): string => t('chat.list.senderPreview', { name: senderName, preview });

  return (
    <>
      {contextRef && (
        <View style={styles.card}>
          <ContextCard contextRef={contextRef} />
        </View>
      )}
      <View
        style={[
          styles.bubble,
          variant === 'received' ? styles.receivedCorner : styles.ownCorner,
          styles[variant],
          Boolean(photo) && styles.photoBubble,
        ]}
      >
        {photo && (
          <Touchable
            {...menuActionProps}
            aria-label={formatLabel(t('chat.message.photo'))}
            onLongPress={openMenu}
            onPress={onPhotoPress}
            style={styles.photo}
          >
            {photo}
          </Touchable>
        )}
        {text ? (
          // This is no control: it adds the long press, which a screen reader reaches as an action of the text.
          <Pressable
            accessible={false}
            tabIndex={-1}
            onLongPress={openMenu}
            style={({ pressed }) => [styles.text, Boolean(photo) && styles.caption, pressed && styles.pressedText]}
          >
            <LinkedText
              {...menuActionProps}
              aria-label={formatLabel(text)}
              text={text}
              color={colors.text}
              linkColor={colors.link}
            />
          </Pressable>
        ) : null}
      </View>
    </>
  );
}

export function DeletedBubble({ isOwn }: { isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={6} style={[styles.bubble, isOwn ? styles.ownCorner : styles.receivedCorner, styles.deleted]}>
      <Icon icon={Ban} size={16} color="textTertiary" />
      <Text variant="bodySmall" color="textTertiary">
        {t('chat.message.deleted')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { width: CARD_WIDTH, maxWidth: '100%' },
  bubble: { maxWidth: BUBBLE_MAX_WIDTH, borderRadius: RADII.bubble },
  photoBubble: { width: PHOTO_BUBBLE_WIDTH },
  receivedCorner: { borderBottomLeftRadius: SENDER_CORNER_RADIUS },
  ownCorner: { borderBottomRightRadius: SENDER_CORNER_RADIUS },
  received: { backgroundColor: colors.surface },
  sent: { backgroundColor: colors.bubbleOwn },
  unsent: { backgroundColor: colors.primaryContainer },
  deleted: { paddingHorizontal: 13, paddingVertical: 8, borderWidth: 1, borderColor: colors.borderStrong },
  photo: { margin: 4, borderRadius: RADII.field, overflow: 'hidden' },
  text: { paddingHorizontal: 14, paddingVertical: 9 },
  pressedText: { opacity: 0.7 },
  caption: { paddingTop: 2 },
}));
