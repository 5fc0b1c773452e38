import { screen, waitFor } from '@testing-library/react-native';
import { PDF_BYTES, PHOTO_BYTES, pressControl } from '@test/app/actions';
import { attachFiles, createComment, startPost } from '@test/app/feedActions';
import { startSignedInApp } from '@test/app/phone';
import { createInstitution, createMember, findStoredIds } from '@test/http/httpClient';

it('check 3: posts a question with a photo and a PDF, and marks a comment on it as helpful', async () => {
  const institution = await createInstitution();
  const author = await createMember(institution);
  const commenter = await createMember(institution, 'Elif Yılmaz');
  await startSignedInApp(author);
  await screen.findByText('No posts yet — share something first.');

  await startPost('Why does my controller oscillate?');
  await attachFiles('Choose a photo', { 'plot.png': PHOTO_BYTES });
  await attachFiles('Choose a PDF', { 'Report.pdf': PDF_BYTES });
  await screen.findByText('Report.pdf');
  await pressControl('Publish');
  await pressControl('0 comments');
  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Report.pdf' })).toBeOnTheScreen();

  const [postId = ''] = await findStoredIds('posts', 'authorId', author.id);
  const commentId = await createComment(commenter, postId, 'Limit the integrator.');
  await screen.findByText('Limit the integrator.');
  await pressControl('Mark as helpful');

  expect(await screen.findByText('Helpful')).toBeOnTheScreen();
  await waitFor(async () => expect(await findStoredIds('posts', 'helpfulCommentId', commentId)).toEqual([postId]));
});
