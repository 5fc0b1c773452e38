import type { Page } from 'playwright-core';
import type { ShareTarget } from '@lichthof/domain/sharing/shareLinks';

/** The browser preview receives no app links, so this stores what the phone would have stored, and restarts the app. */
export async function openShareLink(page: Page, target: ShareTarget): Promise<void> {
  const state = { link: { target, receivedAtMs: Date.now() } };
  await page.evaluate(
    (json) => localStorage.setItem('lichthof.pendingLink', json),
    JSON.stringify({ state, version: 1 }),
  );
  await page.reload();
}
