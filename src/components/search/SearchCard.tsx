import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchType } from '@lichthof/domain/search/search';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, RADII } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';

export const SEARCH_CARD_HEIGHT = 48;

/** Looks like an input and opens the search screen. */
export function SearchCard({ type, onPress }: { type: SearchType; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const placeholder = t(`search.placeholders.${type}`);
  return (
    <Touchable aria-label={t('search.cardLabel', { placeholder })} onPress={onPress} style={useStyles().card}>
      <Icon icon={Search} color="primary" />
      <Text color="textTertiary" numberOfLines={1} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {placeholder}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    minHeight: SEARCH_CARD_HEIGHT,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
  },
}));
