import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TagButton } from '@/components/ui/Badge';

/** Each tag opens the feed filtered by it. */
export function PostTags({ tags }: { tags: string[] }): ReactNode {
  const navigation = useNavigation();
  return tags.map((tag) => (
    <TagButton
      key={tag}
      label={`#${tag}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Feed', params: { tag } }, { pop: true })}
    />
  ));
}
