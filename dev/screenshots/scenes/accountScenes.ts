import { fillField, openSettings, pressControl, type Scene, type SceneContext } from '@lichthof/dev/screenshots/scene';
import { fetchMailTexts, getSignInCode } from '@lichthof/dev/seed/signInMail';

function getEmail({ uniqueId }: SceneContext): string {
  return `emma.lang.${uniqueId}@campus.tu-berlin.de`;
}

async function requestMail(context: SceneContext): Promise<void> {
  const { page, texts } = context;
  await fillField(page, texts.accounts.welcome.email, getEmail(context));
  await pressControl(page, texts.accounts.welcome.submit);
  await page.getByText(texts.accounts.verify.title).waitFor();
}

export const ACCOUNT_SCENES: Scene[] = [
  { name: 'welcome' },
  {
    name: 'welcome-institution',
    async open({ page, texts }) {
      await fillField(page, texts.accounts.welcome.email, 'lena.hoffmann@campus.tu-berlin.de');
      await page.getByText('Technische Universität Berlin').waitFor();
    },
  },
  {
    name: 'welcome-unsupported',
    async open({ page, texts }) {
      await fillField(page, texts.accounts.welcome.email, 'lena@example.com');
      await pressControl(page, texts.accounts.welcome.submit);
      await page.getByText(texts.accounts.refusals.unsupported).waitFor();
    },
  },
  {
    name: 'verify',
    async open(context) {
      await requestMail(context);
      await fillField(context.page, context.texts.accounts.verify.code, '48271');
    },
  },
  {
    name: 'sign-in-link-refused',
    async open({ page, texts }) {
      await page.goto(new URL('/sign-in?token=used', page.url()).href);
      await page.getByText(texts.accounts.link.refusedTitle).waitFor();
    },
  },
  {
    name: 'profile-setup',
    async open(context) {
      const { page, texts, mailInboxUrl } = context;
      await requestMail(context);
      const [mailText = ''] = await fetchMailTexts(mailInboxUrl, getEmail(context));
      await fillField(page, texts.accounts.verify.code, getSignInCode(mailText));
      await fillField(page, texts.accounts.profile.displayName, 'Emma Lang');
      await fillField(page, texts.accounts.profile.program, 'Maschinenbau');
    },
  },
  { name: 'legal', open: ({ page, texts }) => pressControl(page, texts.settings.legal.privacy) },
  { name: 'settings', login: 'lena', open: openSettings },
  {
    name: 'settings-theme',
    login: 'lena',
    async open(context) {
      await openSettings(context);
      await pressControl(context.page, context.texts.settings.theme);
    },
  },
  {
    name: 'settings-sign-out',
    login: 'lena',
    async open(context) {
      await openSettings(context);
      await pressControl(context.page, context.texts.settings.signOut.label);
    },
  },
];
