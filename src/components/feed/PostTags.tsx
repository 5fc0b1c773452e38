import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Tag } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';

/** Each tag opens the feed filtered by it. */
export function PostTags({ tags }: { tags: string[] }): ReactNode {
  const navigation = useNavigation();
  return tags.map((tag) => (
    <Touchable
      key={tag}
      hitSlop={{ top: 8, bottom: 8 }}
      onPress={() => navigation.navigate('Tabs', { screen: 'Feed', params: { tag } }, { pop: true })}
    >
      <Tag label={`#${tag}`} />
    </Touchable>
  ));
}
