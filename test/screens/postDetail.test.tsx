import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { fillField, PDF_BYTES, pressControl } from '@test/app/actions';
import { createComment, createPost } from '@test/app/feedActions';
import { nativeState } from '@test/app/nativeState';
import { loseNextResponse, setAppState, startSignedInApp } from '@test/app/phone';
import {
  createInstitution,
  createMember,
  findStoredIds,
  writeStoredFields,
  type TestMember,
} from '@test/http/httpClient';

let author: TestMember;
let reader: TestMember;
let postId: string;

beforeEach(async () => {
  const institution = await createInstitution();
  author = await createMember(institution);
  reader = await createMember(institution, 'Elif Yılmaz');
  postId = await createPost(author, { title: 'My question', body: 'See example.org/notes.' });
});

async function openPost(member: TestMember) {
  await startSignedInApp(member);
  await pressControl(/My question/);
  await screen.findByLabelText('Write feedback …');
}

it('opens a link in the body', async () => {
  await openPost(reader);
  await pressControl('example.org/notes', 'link');
  expect(openURL).toHaveBeenCalledWith('https://example.org/notes');
});

it('hands a PDF to the system', async () => {
  const { key } = await (await author.upload('post', PDF_BYTES)).json();
  await author.call('updatePost', {
    postId,
    type: 'work',
    title: 'My question',
    body: '',
    tags: [],
    attachmentKeys: [key],
  });
  await openPost(reader);
  await pressControl('Open document.pdf');
  await waitFor(() => expect(nativeState.sharedFileNames).toEqual(['document.pdf']));
});

it('sends a comment once if the first response is lost', async () => {
  await openPost(reader);
  await fillField('Write feedback …', 'Check the sample time.');
  loseNextResponse('createComment');
  await pressControl('Send');
  await screen.findByText(/Check your connection/);
  await pressControl('Send');
  await waitFor(() => expect(screen.getByLabelText('Write feedback …')).toHaveDisplayValue(''));
  expect(await findStoredIds('comments', 'postId', postId)).toHaveLength(1);
});

it('shows a comment that arrived while the app was in the background', async () => {
  await openPost(author);
  setAppState('background');
  await createComment(reader, postId, 'Arrived meanwhile');
  setAppState('active');
  expect(await screen.findByText('Arrived meanwhile')).toBeOnTheScreen();
});

it('loads the next page of comments at the end of the list', async () => {
  for (let index = 0; index < 21; index += 1) await createComment(reader, postId, `Comment ${index}`);
  await openPost(author);
  await screen.findByText('Comment 0');
  await waitFor(() => {
    fireEvent.scroll(screen.getAllByText(/^Comment \d+$/)[0]!, { nativeEvent: { contentOffset: { x: 0, y: 1400 } } });
    expect(screen.getByText('Comment 20')).toBeOnTheScreen();
  });
});

it('clears the helpful mark', async () => {
  const commentId = await createComment(reader, postId, 'An answer');
  await author.call('markCommentHelpful', { postId, commentId });
  await openPost(author);
  await pressControl('Comment options');
  await pressControl('Remove the mark');
  await waitFor(async () => expect(await findStoredIds('posts', 'helpfulCommentId', commentId)).toEqual([]));
});

it('edits an own comment', async () => {
  await createComment(reader, postId, 'First version');
  await openPost(reader);
  await pressControl('Comment options');
  await pressControl('Edit');
  await fillField('Comment', 'Second version');
  await pressControl('Save');
  expect(await screen.findByText('Second version')).toBeOnTheScreen();
});

it('deletes an own comment', async () => {
  await createComment(reader, postId, 'A comment');
  await openPost(reader);
  await pressControl('Comment options');
  await pressControl('Delete');
  await screen.findByText('Delete this comment?');
  await pressControl('Delete');
  expect(await screen.findByText(/No feedback yet/)).toBeOnTheScreen();
});

it('shows an edited title in the feed', async () => {
  await openPost(author);
  await pressControl('Options');
  await pressControl('Edit');
  await fillField('Title', 'A better title');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'A better title' });
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: /A better title/ })).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  await openPost(author);
  await pressControl('Options');
  await pressControl('Edit');
  await fillField('Title', 'A better title');
  await pressControl('Close');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('removes a deleted post from the feed', async () => {
  await openPost(author);
  await pressControl('Options');
  await pressControl('Delete');
  await screen.findByText('Delete this post?');
  await pressControl('Delete');
  expect(await screen.findByText('No posts yet — share something first.')).toBeOnTheScreen();
});

it('tells the author that the post is hidden', async () => {
  await openPost(author);
  await writeStoredFields(`posts/${postId}`, { hidden: true });
  expect(await screen.findByText(/The moderators have hidden this content/)).toBeOnTheScreen();
});

it('says that a post is gone when its author deletes it', async () => {
  await openPost(reader);
  await author.call('deleteContent', { targetType: 'post', targetId: postId });
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
