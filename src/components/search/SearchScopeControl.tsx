import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SEARCH_SCOPES, type SearchScope } from '@lichthof/domain/search/search';
import { Column } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GUTTER } from '@/theme/theme';

interface SearchScopeControlProps {
  value: SearchScope;
  onChange: (scope: SearchScope) => void;
}

/** The segments are wider than a phone, so the control scrolls the selected one towards the centre. */
export function SearchScopeControl({ value, onChange }: SearchScopeControlProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const { width } = useWindowDimensions();
  const segmentCenter = (contentWidth * (SEARCH_SCOPES.indexOf(value) + 0.5)) / SEARCH_SCOPES.length;
  const offset = Math.max(0, Math.min(segmentCenter - width / 2, contentWidth - width));
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset });
  }, [offset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={setContentWidth}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <Column style={styles.control}>
        <SegmentedControl
          value={value}
          onChange={onChange}
          segments={SEARCH_SCOPES.map((scope) => ({ value: scope, label: t(`search.scopes.${scope}`) }))}
        />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
  control: { flexGrow: 1 },
});
