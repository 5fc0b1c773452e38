import {
  goOffline,
  openSettings,
  pressControl,
  findControl,
  type Scene,
  type SceneContext,
} from '@lichthof/dev/screenshots/scene';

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
    async open({ page, texts }) {
      await pressControl(page, /Chats/, 'tab');
      await pressControl(page, new RegExp(`^${texts.accountData.formerMember}`));
      await page.getByText(texts.accountData.closedChat).waitFor();
    },
  },
];
