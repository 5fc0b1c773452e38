import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { POST_TYPES, type PostType } from '@lichthof/domain/feed/posts';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, useTheme } from '@/theme/theme';
import { POST_TYPE_STYLES } from './postTypes';

export function PostTypePicker({
  value,
  onChange,
}: {
  value: PostType;
  onChange: (type: PostType) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <Row wraps role="radiogroup" aria-label={t('feed.form.type')}>
      {POST_TYPES.map((type) => {
        const { icon: Glyph, tone } = POST_TYPE_STYLES[type];
        const isSelected = type === value;
        const { fill, foreground } = isSelected
          ? tones[tone]
          : { fill: colors.surfaceMuted, foreground: colors.textSecondary };
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(type)}
            style={[styles.option, { backgroundColor: fill, borderColor: isSelected ? foreground : fill }]}
          >
            <Glyph size={18} color={foreground} />
            <Text variant="label" style={{ color: foreground }}>
              {t(`feed.types.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minHeight: 44,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1.5,
    borderRadius: RADII.field,
  },
});
