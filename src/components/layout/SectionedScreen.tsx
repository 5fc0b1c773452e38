import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GUTTER } from '@/theme/theme';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

interface Section {
  value: string;
  label: string;
  icon?: LucideIcon;
  content: ReactNode;
}

/** A screen whose segmented control shows one of `sections`, initially the first. */
export function SectionedScreen({ title, sections }: { title: string; sections: [Section, ...Section[]] }): ReactNode {
  const [selectedValue, setSelectedValue] = useState(sections[0].value);
  return (
    <Screen>
      <TopBar title={title} />
      <OfflineBanner />
      <View style={styles.control}>
        <SegmentedControl value={selectedValue} onChange={setSelectedValue} segments={sections} />
      </View>
      {sections.find(({ value }) => value === selectedValue)?.content}
    </Screen>
  );
}

const styles = StyleSheet.create({ control: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 } });
