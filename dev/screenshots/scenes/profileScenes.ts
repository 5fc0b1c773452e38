import { stallBackend } from '@lichthof/dev/screenshots/loadStateScenes';
import { goOffline, openSettings, pressControl, type Scene, type SceneContext } from '@lichthof/dev/screenshots/scene';
import { TEST_LOGINS } from '@lichthof/dev/testLogins';

function openInbox({ page, texts }: SceneContext): Promise<void> {
  return pressControl(page, new RegExp(`^${texts.notifications.title}`));
}

function openOwnProfile({ page, texts }: SceneContext): Promise<void> {
  return pressControl(page, texts.profile.own);
}

function openMemberProfile({ page }: SceneContext): Promise<void> {
  return page.getByRole('link', { name: TEST_LOGINS.mira.displayName }).first().click();
}

async function openBlockedMembers(context: SceneContext): Promise<void> {
  await openSettings(context);
  await pressControl(context.page, context.texts.blocking.title);
}

export const PROFILE_SCENES: Scene[] = [
  { name: 'notifications', login: 'lena', open: openInbox },
  { name: 'notifications-empty', login: 'moderator', open: openInbox },
  {
    name: 'notifications-loading',
    login: 'moderator',
    async open(context) {
      await stallBackend(context.page);
      await openInbox(context);
    },
  },
  {
    name: 'notifications-offline',
    login: 'lena',
    async open(context) {
      await openInbox(context);
      await context.page.getByText(context.texts.notifications.markAllRead).waitFor();
      await goOffline(context.page);
    },
  },
  { name: 'profile-own', login: 'lena', open: openOwnProfile },
  {
    name: 'profile-listings',
    login: 'lena',
    async open(context) {
      await openOwnProfile(context);
      await pressControl(context.page, context.texts.profile.listings.tab, 'tab');
    },
  },
  { name: 'profile-empty', login: 'moderator', open: openOwnProfile },
  {
    name: 'profile-edit',
    login: 'lena',
    async open(context) {
      await openOwnProfile(context);
      await pressControl(context.page, context.texts.profile.edit);
    },
  },
  { name: 'profile-member', login: 'lena', open: openMemberProfile },
  {
    name: 'profile-block-confirmation',
    login: 'lena',
    async open(context) {
      await openMemberProfile(context);
      await pressControl(context.page, context.texts.blocking.block);
    },
  },
  {
    name: 'profile-blocked',
    login: 'hannah',
    async open(context) {
      await openBlockedMembers(context);
      await context.page.getByRole('link', { name: TEST_LOGINS.paul.displayName }).click();
    },
  },
  { name: 'blocked-members', login: 'hannah', open: openBlockedMembers },
  { name: 'blocked-members-empty', login: 'lena', open: openBlockedMembers },
];
