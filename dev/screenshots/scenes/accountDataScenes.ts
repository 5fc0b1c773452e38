import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { openSettings } from '@lichthof/dev/screenshots/steps/accountSteps';
import { openChats } from '@lichthof/dev/screenshots/steps/chatSteps';
import { findControl, pressControl } from '@lichthof/dev/screenshots/steps/controls';
import { goOffline } from '@lichthof/dev/screenshots/steps/networkSteps';
import { openShareLink } from '@lichthof/dev/screenshots/steps/shareLinkSteps';
import { DELETED_AUTHOR_POST_ID } from '@lichthof/dev/seed/fixedIds';
import { DELETED_AUTHOR } from '@lichthof/dev/seed/seedAccountData';

async function openDeletionScreen(context: SceneContext): Promise<void> {
  await openSettings(context);
  await pressControl(context.page, context.texts.accountData.deletion.label);
  await context.page.getByText(context.texts.accountData.deletion.keptSection).waitFor();
}

export const ACCOUNT_DATA_SCENES: Scene[] = [
  {
    name: 'settings-account-actions',
    login: 'lena',
    async open(context) {
      await openSettings(context);
      await findControl(context.page, context.texts.accountData.deletion.label).scrollIntoViewIfNeeded();
    },
  },
  { name: 'delete-account', login: 'lena', open: openDeletionScreen },
  {
    name: 'delete-account-confirmation',
    login: 'longest',
    async open(context) {
      await openDeletionScreen(context);
      await pressControl(context.page, context.texts.accountData.deletion.label);
    },
  },
  {
    name: 'delete-account-offline',
    login: 'lena',
    async open(context) {
      await openDeletionScreen(context);
      await goOffline(context.page);
    },
  },
  {
    name: 'chat-former-member',
    login: 'hannah',
    async open(context) {
      const { page, texts } = context;
      await openChats(context);
      await pressControl(page, new RegExp(`^${texts.accountData.formerMember}`));
      await page.getByText(texts.accountData.closedChat).waitFor();
    },
  },
  {
    name: 'profile-gone',
    login: 'lena',
    async open({ page, texts }) {
      await openShareLink(page, { type: 'post', id: DELETED_AUTHOR_POST_ID });
      await page.getByRole('link', { name: DELETED_AUTHOR.displayName }).click();
      await page.getByText(texts.profile.goneMessage).waitFor();
    },
  },
];
