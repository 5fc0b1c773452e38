import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { LISTING_CATEGORIES } from '@lichthof/domain/market/listings';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { setMarketFilters, useMarketFiltersStore } from '@/stores/marketFilters';
import { createStyles, GUTTER, RADII } from '@/theme/theme';
import { CATEGORY_APPEARANCES } from './appearance';

/** Pressing the selected category clears the filter. */
export function CategoryFilter(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedCategory = useMarketFiltersStore((state) => state.category);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {LISTING_CATEGORIES.map((category) => {
        const isSelected = category === selectedCategory;
        return (
          <Touchable
            key={category}
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => setMarketFilters({ category: isSelected ? undefined : category })}
            style={styles.category}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <IconTile {...CATEGORY_APPEARANCES[category]} size={50} isRound />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'primary' : 'textPrimary'}
              style={styles.label}
            >
              {t(`market.categories.${category}`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexGrow: 0, marginHorizontal: -GUTTER },
  rowContent: { flexGrow: 1, paddingHorizontal: GUTTER, justifyContent: 'space-between' },
  category: { alignItems: 'center', gap: 4 },
  label: { paddingHorizontal: 4 },
  ring: { borderWidth: 3, borderRadius: RADII.round, borderColor: colors.surface },
  selectedRing: { borderColor: colors.primary },
}));
