import { randomUUID } from 'node:crypto';
import { createComment, markCommentHelpful } from '@lichthof/functions/feed/comments';
import { createPost } from '@lichthof/functions/feed/posts';
import { requireOk, uploadBytes } from './actors';
import { renderIllustration, renderPdf } from './sampleFiles';
import { SAMPLE_POSTS, type SamplePost } from './samplePosts';
import { backdateServices, type SeedContext } from './seedContext';

async function uploadAttachments({ services, members }: SeedContext, sample: SamplePost): Promise<string[]> {
  const author = members[sample.author];
  const keys = [];
  for (const name of sample.illustrations ?? []) {
    keys.push(await uploadBytes(services, author, 'post', await renderIllustration(name)));
  }
  if (sample.pdfName) {
    const pdf = await renderPdf(sample.fields.title, sample.fields.body);
    keys.push(await uploadBytes(services, author, 'post', pdf, sample.pdfName));
  }
  return keys;
}

/** Returns the id of the post. */
export async function seedPost(context: SeedContext, sample: SamplePost): Promise<string> {
  const { services, members } = context;
  const postId = sample.id ?? randomUUID();
  const author = members[sample.author];
  const request = { ...sample.fields, id: postId, attachmentKeys: await uploadAttachments(context, sample) };
  await requireOk(createPost(backdateServices(services, sample.ageMinutes), author, request));

  for (const [index, comment] of sample.comments.entries()) {
    const commentId = randomUUID();
    const earlierServices = backdateServices(services, Math.round(sample.ageMinutes / (index + 1.5)));
    await requireOk(
      createComment(earlierServices, members[comment.author], { id: commentId, postId, body: comment.body }),
    );
    if (comment.isHelpful) await requireOk(markCommentHelpful(earlierServices, author, { postId, commentId }));
  }
  return postId;
}

export async function seedFeed(context: SeedContext): Promise<void> {
  for (const sample of SAMPLE_POSTS) await seedPost(context, sample);
}
