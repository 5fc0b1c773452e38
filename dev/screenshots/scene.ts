import type { Locator, Page } from 'playwright-core';
import type { Translations } from '@/i18n/translations';
import { TEST_LOGINS, type TestLoginName } from '@lichthof/dev/testLogins';

export interface SceneContext {
  page: Page;
  /** The texts of the language in which the scene is opened. */
  texts: Translations;
  /** A seed for input that must differ between languages, such as an address that receives mail. */
  uniqueId: string;
  mailInboxUrl: string;
}

/** One screen in one state. Every scene starts from a fresh app. */
export interface Scene {
  name: string;
  login?: TestLoginName;
  open?: (context: SceneContext) => Promise<unknown>;
}

/** Screens below the top of the stack stay in the document, so the last visible match is the one on screen. */
export function findControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'textbox' = 'button',
): Locator {
  return page.getByRole(role, { name }).filter({ visible: true }).last();
}

export function pressControl(...parameters: Parameters<typeof findControl>): Promise<void> {
  return findControl(...parameters).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).filter({ visible: true }).last().fill(text);
}

export async function goOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await page.getByText('Offline', { exact: true }).filter({ visible: true }).last().waitFor({ timeout: 60_000 });
}

export async function chooseFile(
  page: Page,
  actionLabel: string,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, actionLabel)]);
  await chooser.setFiles(file);
}

export async function openSettings({ page, texts }: SceneContext): Promise<void> {
  await pressControl(page, texts.profile.own);
  await pressControl(page, texts.settings.title);
}

export async function pickTestLogin(page: Page, login: TestLoginName): Promise<void> {
  const picker = page.getByTestId('account-picker');
  await picker.getByText('Dev').click();
  await picker.getByText(TEST_LOGINS[login].displayName).click();
}
