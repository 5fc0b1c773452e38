import type { Page } from 'playwright-core';
import type { SceneContext } from '@lichthof/dev/screenshots/scene';
import { TEST_LOGINS, type TestLoginName } from '@lichthof/dev/testLogins';
import { pressControl } from './controls';

export async function pickTestLogin(page: Page, login: TestLoginName): Promise<void> {
  const picker = page.getByTestId('account-picker');
  await picker.getByText('Dev').click();
  await picker.getByText(TEST_LOGINS[login].displayName).click();
}

export function openInbox({ page, texts }: SceneContext): Promise<void> {
  return pressControl(page, new RegExp(`^${texts.notifications.title}`));
}

export function openOwnProfile({ page, texts }: SceneContext): Promise<void> {
  return pressControl(page, texts.profile.own);
}

/** Opens the profile of `mira`, who wrote the first post in the feed. */
export function openMemberProfile({ page }: SceneContext): Promise<void> {
  return page.getByRole('link', { name: TEST_LOGINS.mira.displayName }).first().click();
}

export async function openSettings(context: SceneContext): Promise<void> {
  await openOwnProfile(context);
  await pressControl(context.page, context.texts.settings.title);
}
