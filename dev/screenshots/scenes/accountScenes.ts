import type { Page } from 'playwright-core';
import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { pickTestLogin } from '@lichthof/dev/screenshots/steps/accountSteps';
import { fillField, pressControl } from '@lichthof/dev/screenshots/steps/controls';
import { failBackend, stallBackend } from '@lichthof/dev/screenshots/steps/networkSteps';
import { fetchMailTexts, getSignInCode } from '@lichthof/dev/seed/signInMail';
import { TEST_LOGINS } from '@lichthof/dev/testLogins';

const LONGEST_DOMAIN = 'studierende.muho-mannheim.de';

function getEmail({ uniqueId }: SceneContext, domain = 'campus.tu-berlin.de'): string {
  return `emma.lang.${uniqueId}@${domain}`;
}

async function requestMail(context: SceneContext, domain?: string): Promise<void> {
  const { page, texts } = context;
  await fillField(page, texts.accounts.welcome.email, getEmail(context, domain));
  await pressControl(page, texts.accounts.welcome.submit);
  await page.getByText(texts.accounts.verify.title).waitFor();
}

async function signUp(context: SceneContext, domain?: string): Promise<void> {
  await requestMail(context, domain);
  const [mailText = ''] = await fetchMailTexts(context.mailInboxUrl, getEmail(context, domain));
  await fillField(context.page, context.texts.accounts.verify.code, getSignInCode(mailText));
}

async function fillProfile({ page, texts }: SceneContext, displayName: string, program: string): Promise<void> {
  await fillField(page, texts.accounts.profile.displayName, displayName);
  await fillField(page, texts.accounts.profile.program, program);
}

async function openSignInLink(page: Page, expectedText: string): Promise<void> {
  await page.goto(new URL('/sign-in?token=used', page.url()).href);
  await page.getByText(expectedText).waitFor();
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
    name: 'welcome-offline',
    async open(context) {
      const { page, texts } = context;
      await fillField(page, texts.accounts.welcome.email, getEmail(context));
      await page.context().setOffline(true);
      await pressControl(page, texts.accounts.welcome.submit);
      await page.getByRole('alert').waitFor();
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
    name: 'verify-wrong-code',
    async open(context) {
      await requestMail(context, LONGEST_DOMAIN);
      await fillField(context.page, context.texts.accounts.verify.code, '00000000');
      await context.page.getByText(context.texts.accounts.refusals.invalid).waitFor();
    },
  },
  {
    name: 'account-loading',
    async open({ page, texts }) {
      await page.route(/google\.firestore/, () => undefined);
      await pickTestLogin(page, 'lena');
      await page.getByText(texts.accounts.link.signingIn).waitFor();
    },
  },
  {
    name: 'sign-in-link-loading',
    async open({ page, texts }) {
      await stallBackend(page);
      await openSignInLink(page, texts.accounts.link.signingIn);
    },
  },
  {
    name: 'sign-in-link-error',
    async open({ page, texts }) {
      await failBackend(page);
      await openSignInLink(page, texts.accounts.link.failedTitle);
    },
  },
  {
    name: 'sign-in-link-refused',
    open: ({ page, texts }) => openSignInLink(page, texts.accounts.link.refusedTitle),
  },
  {
    name: 'profile-setup',
    async open(context) {
      await signUp(context);
      await fillProfile(context, 'Emma Lang', 'Maschinenbau');
    },
  },
  {
    name: 'profile-setup-invalid',
    async open(context) {
      await signUp(context);
      await fillProfile(context, 'E', '');
      await pressControl(context.page, context.texts.accounts.profile.submit);
    },
  },
  {
    name: 'profile-setup-longest-offline',
    async open(context) {
      await signUp(context, LONGEST_DOMAIN);
      await fillProfile(context, TEST_LOGINS.longest.displayName, TEST_LOGINS.longest.program);
      await context.page.context().setOffline(true);
      await pressControl(context.page, context.texts.accounts.profile.submit);
      await context.page.getByRole('alert').first().waitFor();
    },
  },
  { name: 'legal-terms', open: ({ page, texts }) => pressControl(page, texts.settings.legal.terms) },
  { name: 'legal', open: ({ page, texts }) => pressControl(page, texts.settings.legal.privacy) },
];
