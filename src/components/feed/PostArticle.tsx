import type { ReactNode } from 'react';
import type { Post } from '@lichthof/domain/feed/posts';
import { AttachmentList } from '@/components/media/AttachmentList';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { LinkedText } from '@/components/ui/LinkedText';
import { Text } from '@/components/ui/Text';
import { TITLE_MAX_FONT_SCALE } from '@/theme/typography';
import { PostAuthorRow } from './PostAuthorRow';
import { PostTags } from './PostTags';

export function PostArticle({ post }: { post: Post }): ReactNode {
  return (
    <Card>
      <PostAuthorRow post={post} />
      <Column gap={6}>
        <Text variant="title2" role="heading" maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE} selectable>
          {post.title}
        </Text>
        {post.body !== '' && <LinkedText text={post.body} color="textSecondary" selectable />}
      </Column>
      <AttachmentList attachments={post.attachments} />
      <PostTags tags={post.tags} />
    </Card>
  );
}
