import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useContentPadding } from './useContentPadding';

/** Scrollable content that ends above the home indicator. */
export function ScreenScrollView({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }): ReactNode {
  const contentPadding = useContentPadding();
  return (
    <ScrollView ref={ref} contentContainerStyle={[styles.content, contentPadding]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: 4, gap: 12 } });
