import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TagButton } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';

/** Each tag opens the feed filtered by it. */
export function PostTags({ tags }: { tags: string[] }): ReactNode {
  const navigation = useNavigation();
  if (tags.length === 0) return null;
  return (
    <Row wraps gap={6} style={styles.tags}>
      {tags.map((tag) => (
        <TagButton
          key={tag}
          label={`#${tag}`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Feed', params: { tag } }, { pop: true })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tags: { maxWidth: '100%' } });
