import { act } from '@testing-library/react-native';
import { getShareUrl, type ShareTarget } from '@lichthof/domain/sharing/shareLinks';
import { getPublicOrigin } from '@lichthof/dev/backendSettings';
import { pressControl } from '@test/app/actions';
import { createGroup, openChatList, openChatRoom } from '@test/app/chatActions';
import { createComment, createPost } from '@test/app/feedActions';
import { createListing, createTraders } from '@test/app/marketActions';
import { openLink, startSignedInApp } from '@test/app/phone';
import { createPoll } from '@test/app/pollActions';
import { createProject } from '@test/app/projectActions';
import { backendSettings } from '@test/backendSettings';

async function createContent() {
  const { seller: other, buyer: member } = await createTraders();
  const [ownPost, ownListing, ownProject, ownPoll, otherPost, otherSwap, otherProject] = await Promise.all([
    createPost(member, {}),
    createListing(member),
    createProject(member),
    createPoll(member),
    createPost(other, {}),
    createListing(other, { mode: 'swap', wants: 'A chair' }),
    createProject(other),
    createGroup(member, 'Thermo', [other]),
  ]);
  await createComment(member, otherPost, 'My comment');
  return { member, ownPost, ownListing, ownProject, ownPoll, otherPost, otherSwap, otherProject };
}

// No test saves anything, so all share one set of content.
let content: Awaited<ReturnType<typeof createContent>>;

export async function createFormContent() {
  content = await createContent();
}

function openItem(type: ShareTarget['type'], id: string) {
  act(() => openLink(getShareUrl(getPublicOrigin(backendSettings), { type, id })));
}

async function openGroupDetails() {
  await openChatRoom('Thermo');
  await pressControl(/2 members/);
}

export interface FormCase {
  form: string;
  /** Opens the screen from which `buttons` lead to the form. */
  openScreen: () => unknown;
  buttons: string[];
  field: string;
}

export const FORMS_THAT_ASK: FormCase[] = [
  {
    form: 'post editor',
    openScreen: () => openItem('post', content.ownPost),
    buttons: ['Options', 'Edit'],
    field: 'Title',
  },
  {
    form: 'comment editor',
    openScreen: () => openItem('post', content.otherPost),
    buttons: ['Comment options', 'Edit'],
    field: 'Comment',
  },
  {
    form: 'listing editor',
    openScreen: () => openItem('listing', content.ownListing),
    buttons: ['Options', 'Edit'],
    field: 'Title',
  },
  {
    form: 'project editor',
    openScreen: () => openItem('project', content.ownProject),
    buttons: ['Edit'],
    field: 'Title',
  },
  {
    form: 'poll editor',
    openScreen: () => openItem('poll', content.ownPoll),
    buttons: ['Options', 'Edit'],
    field: 'Question',
  },
  {
    form: 'profile editor',
    openScreen: () => pressControl('Your profile'),
    buttons: ['Edit profile'],
    field: 'Display name',
  },
  {
    form: 'new project',
    openScreen: () => pressControl(/Projects/, 'tab'),
    buttons: ['Start a project'],
    field: 'Title',
  },
  { form: 'new poll', openScreen: () => pressControl(/Polls/, 'tab'), buttons: ['Create a poll'], field: 'Question' },
  { form: 'new group', openScreen: openChatList, buttons: ['New group'], field: 'Group name' },
];

export const FORMS_WITH_DRAFT: FormCase[] = [
  { form: 'new post', openScreen: () => pressControl(/Feed/, 'tab'), buttons: ['Write a post'], field: 'Title' },
  { form: 'new listing', openScreen: () => pressControl(/Market/, 'tab'), buttons: ['Create listing'], field: 'Title' },
  {
    form: 'swap proposal',
    openScreen: () => openItem('listing', content.otherSwap),
    buttons: ['Propose swap'],
    field: 'Your proposal',
  },
  {
    form: 'application',
    openScreen: () => openItem('project', content.otherProject),
    buttons: ['Apply'],
    field: 'Your pitch',
  },
  {
    form: 'report',
    openScreen: () => openItem('post', content.otherPost),
    buttons: ['Report post'],
    field: 'Details (optional)',
  },
  { form: 'group renaming', openScreen: openGroupDetails, buttons: ['Rename group'], field: 'Group name' },
];

export const COMPOSERS: FormCase[] = [
  { form: 'message composer', openScreen: () => openChatRoom('Thermo'), buttons: [], field: 'Message' },
  {
    form: 'comment composer',
    openScreen: () => openItem('post', content.otherPost),
    buttons: [],
    field: 'Write feedback …',
  },
];

export async function pressFormButtons({ buttons }: FormCase) {
  for (const name of buttons) await pressControl(name);
}

export async function openForm(formCase: FormCase) {
  await startSignedInApp(content.member);
  await formCase.openScreen();
  await pressFormButtons(formCase);
}
