import type { Page } from 'playwright-core';
import type { ShareTarget } from '@lichthof/domain/sharing/shareLinks';

/** The id of no item. */
export const MISSING_ID = '00000000-0000-4000-8000-000000000000';

/** The browser preview receives no app links, so this stores what the phone would have stored, and restarts the app. */
export async function openShareLink(page: Page, target: ShareTarget): Promise<void> {
  const state = { link: { target, receivedAtMs: Date.now() } };
  await page.evaluate(
    (json) => localStorage.setItem('lichthof.pendingLink', json),
    JSON.stringify({ state, version: 1 }),
  );
  await page.reload();
}
