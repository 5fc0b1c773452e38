import { randomUUID } from 'node:crypto';
import { TAG_MAX_COUNT, TAG_MAX_LENGTH } from '@lichthof/domain/core/tags';
import { TITLE_MAX_LENGTH } from '@lichthof/domain/core/text';
import { COMMENT_MAX_LENGTH } from '@lichthof/domain/feed/comments';
import { POST_BODY_MAX_LENGTH } from '@lichthof/domain/feed/posts';
import { requireOk, uploadBytes, type Actor } from '@lichthof/dev/seed/actors';
import { renderIllustration, renderPdf } from '@lichthof/dev/seed/sampleFiles';
import type { SeedContext } from '@lichthof/dev/seed/seedContext';
import { createComment, markCommentHelpful } from '@lichthof/functions/feed/comments';
import { createPost } from '@lichthof/functions/feed/posts';
import type { Services } from '@lichthof/functions/services/services';
import { createLongText } from './createLongText';

async function uploadAttachments(services: Services, author: Actor): Promise<string[]> {
  const photos = await Promise.all(['lab-coat', 'calculator', 'kettle'].map(renderIllustration));
  const pdf = await renderPdf('Anhang', '');
  return Promise.all([
    ...photos.map((photo) => uploadBytes(services, author, 'post', photo)),
    uploadBytes(services, author, 'post', pdf, `${createLongText(TITLE_MAX_LENGTH)}.pdf`),
  ]);
}

export async function seedLongestPost({ services, members }: SeedContext): Promise<void> {
  const postId = randomUUID();
  const commentId = randomUUID();
  await requireOk(
    createPost(services, members.longest, {
      id: postId,
      type: 'question',
      title: createLongText(TITLE_MAX_LENGTH, 'Längster Beitrag'),
      body: createLongText(POST_BODY_MAX_LENGTH),
      tags: Array.from({ length: TAG_MAX_COUNT }, (_, index) =>
        `${index}`.padEnd(TAG_MAX_LENGTH, 'wahrscheinlichkeit'),
      ),
      attachmentKeys: await uploadAttachments(services, members.longest),
    }),
  );
  await requireOk(
    createComment(services, members.longestPartner, {
      id: commentId,
      postId,
      body: createLongText(COMMENT_MAX_LENGTH),
    }),
  );
  await requireOk(markCommentHelpful(services, members.longest, { postId, commentId }));
}
