import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { openMemberProfile, openOwnProfile } from '@lichthof/dev/screenshots/steps/accountSteps';
import { fillField, pressControl } from '@lichthof/dev/screenshots/steps/controls';
import { failBackend, goOffline } from '@lichthof/dev/screenshots/steps/networkSteps';

async function openOwnProfileTab(context: SceneContext, tabName: 'listings' | 'projects'): Promise<void> {
  await openOwnProfile(context);
  await pressControl(context.page, context.texts.profile[tabName].tab, 'tab');
}

async function openProfileForm(context: SceneContext): Promise<void> {
  await openOwnProfile(context);
  await pressControl(context.page, context.texts.profile.edit);
}

const OWN_PROFILE_SCENES: Scene[] = [
  { name: 'profile-own', login: 'lena', open: openOwnProfile },
  { name: 'profile-listings', login: 'lena', open: (context) => openOwnProfileTab(context, 'listings') },
  { name: 'profile-projects', login: 'lena', open: (context) => openOwnProfileTab(context, 'projects') },
  { name: 'profile-empty', login: 'newcomer', open: openOwnProfile },
  { name: 'profile-longest', login: 'longest', open: openOwnProfile },
  ...createLoadStateScenes({ name: 'profile-own', login: 'lena', open: openOwnProfile }),
  { name: 'profile-edit', login: 'lena', open: openProfileForm },
  {
    name: 'profile-edit-longest-offline',
    login: 'longest',
    async open(context) {
      await openProfileForm(context);
      await goOffline(context.page);
    },
  },
  {
    name: 'profile-edit-error',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await openProfileForm(context);
      await fillField(page, texts.accounts.profile.displayName, 'Lena Berg');
      await failBackend(page);
      await pressControl(page, texts.common.save);
      await page.getByText(texts.common.requestFailed).waitFor();
    },
  },
];

const MEMBER_PROFILE_SCENES: Scene[] = [
  { name: 'profile-member', login: 'lena', open: openMemberProfile },
  ...createLoadStateScenes({ name: 'profile-member', login: 'lena', open: openMemberProfile, isLive: true }),
];

export const PROFILE_SCENES: Scene[] = [...OWN_PROFILE_SCENES, ...MEMBER_PROFILE_SCENES];
