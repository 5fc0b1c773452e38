import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextSegment } from '@lichthof/domain/search/highlights';
import { Text, type TextProps } from '@/components/ui/Text';
import { createStyles } from '@/theme/theme';
import { FONTS } from '@/theme/typography';

export function HighlightedText({ segments, ...props }: TextProps & { segments: TextSegment[] }): ReactNode {
  const styles = useStyles();
  return (
    <Text {...props}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} style={styles.match}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: { fontFamily: FONTS.bold, color: colors.warning, backgroundColor: colors.warningContainer },
}));
