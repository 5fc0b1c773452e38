import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { openMemberProfile, openSettings } from '@lichthof/dev/screenshots/steps/accountSteps';
import { pressControl } from '@lichthof/dev/screenshots/steps/controls';
import { TEST_LOGINS } from '@lichthof/dev/testLogins';

function pressBlockedMembers({ page, texts }: SceneContext): Promise<void> {
  return pressControl(page, texts.blocking.title);
}

async function openBlockedMembers(context: SceneContext): Promise<void> {
  await openSettings(context);
  await pressBlockedMembers(context);
}

export const BLOCKING_SCENES: Scene[] = [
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
    login: 'sophie',
    async open(context) {
      await openBlockedMembers(context);
      await context.page.getByRole('link', { name: TEST_LOGINS.longestPartner.displayName }).click();
    },
  },
  { name: 'blocked-members', login: 'hannah', open: openBlockedMembers },
  { name: 'blocked-members-empty', login: 'newcomer', open: openBlockedMembers },
  { name: 'blocked-members-longest', login: 'sophie', open: openBlockedMembers },
  ...createLoadStateScenes({
    name: 'blocked-members',
    login: 'sophie',
    prepare: openSettings,
    open: pressBlockedMembers,
    isLive: true,
  }),
];
