import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { SearchResult } from '@lichthof/domain/search/search';
import { CardRow, type RowPosition } from '@/components/ui/CardRow';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { HighlightedText } from './HighlightedText';
import { getResultAppearance } from './resultAppearance';

interface SearchResultRowProps extends RowPosition {
  result: SearchResult;
  onOpen: () => void;
}

export function SearchResultRow({ result, onOpen, ...position }: SearchResultRowProps): ReactNode {
  const navigation = useNavigation();
  const { leading, leadingWidth, details, trailing, openAction } = getResultAppearance(result);

  function openResult(): void {
    Keyboard.dismiss();
    onOpen();
    navigation.dispatch(openAction);
  }

  return (
    <CardRow {...position} leadingWidth={leadingWidth}>
      <Touchable onPress={openResult} style={styles.row}>
        {leading}
        <Row fills wraps rowGap={4}>
          <Column gap={2} style={styles.texts}>
            <HighlightedText segments={result.title} variant="label" numberOfLines={2} />
            {result.excerpt && (
              <HighlightedText segments={result.excerpt} variant="caption" color="textSecondary" numberOfLines={2} />
            )}
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              {details}
            </Text>
          </Column>
          {trailing}
        </Row>
      </Touchable>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  // A trailing price or badge that leaves less than this width moves below the texts.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
