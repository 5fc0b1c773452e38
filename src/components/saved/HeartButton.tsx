import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useIsListingSaved, useSetListingSaved } from '@/queries/saved/savedListings';

interface HeartButtonProps {
  listingId: string;
  /** Undefined disables the button, because the effect of a press is not known yet. */
  isSaved: boolean | undefined;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function HeartButton({ listingId, isSaved, size, style }: HeartButtonProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: setSaved } = useSetListingSaved(listingId);
  return (
    <IconButton
      icon={Heart}
      label={t(isSaved ? 'saved.listings.remove' : 'saved.listings.save')}
      tone={isSaved ? 'rose' : undefined}
      isFilled={isSaved}
      isDisabled={isSaved === undefined}
      size={size}
      haptic="selection"
      onPress={() => setSaved(!isSaved)}
      style={style}
    />
  );
}

/** The heart of a detail screen, which looks up whether its listing is saved. */
export function SaveListingButton({ listingId }: { listingId: string }): ReactNode {
  return <HeartButton listingId={listingId} isSaved={useIsListingSaved(listingId)} />;
}
