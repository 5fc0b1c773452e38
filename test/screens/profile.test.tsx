import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '@test/app/actions';
import { createPost } from '@test/app/feedActions';
import { createListing } from '@test/app/marketActions';
import { startSignedInApp } from '@test/app/phone';
import { createMemberPair, type TestMember } from '@test/http/httpClient';

let member: TestMember;
let other: TestMember;

beforeEach(async () => {
  [member, other] = await createMemberPair();
  await createPost(other, { title: 'Post by Elif' });
});

async function openOtherProfile() {
  await startSignedInApp(member);
  await pressControl(/Elif Yılmaz/, 'link');
  await screen.findByRole('heading', { name: 'Elif Yılmaz' });
}

it('shows the institution and only the posts of that member', async () => {
  await createPost(member, { title: 'Post by Lena' });
  await openOtherProfile();
  expect(await screen.findByText('Post by Elif')).toBeOnTheScreen();
  expect(screen.getByText(other.institution.name)).toBeOnTheScreen();
  expect(screen.queryByText('Post by Lena')).toBeNull();
});

it('counts the content of each tab', async () => {
  await createPost(other, { title: 'Second post' });
  await openOtherProfile();
  await waitFor(() => expect(screen.getByRole('tab', { name: 'Posts' })).toHaveTextContent('Posts2'));
});

it.each([
  ['Listings', 'No listings yet'],
  ['Projects', 'No projects yet'],
])('loads the %s tab when it is selected', async (tabName, expectedTitle) => {
  await openOtherProfile();
  await pressControl(tabName, 'tab');
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('lists a sold listing on the own profile', async () => {
  await member.call('changeListingState', { listingId: await createListing(member), action: 'markSold' });
  await startSignedInApp(member);
  await pressControl('Your profile');
  await pressControl(/^Listings/, 'tab');
  expect(await screen.findByText('Desk lamp')).toBeOnTheScreen();
});

it('shows an edited name on the profile and on the loaded posts', async () => {
  await createPost(member, { title: 'Post by Lena' });
  await startSignedInApp(member);
  await pressControl('Your profile');
  await pressControl('Edit profile');
  await fillField('Display name', 'Lena Berg');
  await pressControl('Save');
  expect(await screen.findByRole('heading', { name: 'Lena Berg' })).toBeOnTheScreen();
  expect(await screen.findByRole('link', { name: /Lena Berg/ })).toBeOnTheScreen();
});

it('asks before it discards an edit', async () => {
  await startSignedInApp(member);
  await pressControl('Your profile');
  await pressControl('Edit profile');
  await fillField('Display name', 'Lena Berg');
  await pressControl('Close');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
