import type { Page } from 'playwright-core';

// Firestore's channel and the functions. The reachability check is left out, so the phone stays online.
const DATA_REQUEST_PATTERN = /google\.firestore\.v1\.Firestore|\/europe-west3\/(?!publicSite)/;
const OFFLINE_BANNER_TIMEOUT_MS = 60_000;

export async function goOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  const banner = page.getByText('Offline', { exact: true }).filter({ visible: true }).last();
  await banner.waitFor({ timeout: OFFLINE_BANNER_TIMEOUT_MS });
}

/** Leaves every later data request unanswered, which shows the loading state. */
export async function stallBackend(page: Page): Promise<void> {
  await page.route(DATA_REQUEST_PATTERN, () => undefined);
}

/** Keeps direct Firestore writes pending, so the app shows their effect and the stored data stays unchanged. */
export async function stallWrites(page: Page): Promise<void> {
  await page.route(/Firestore\/Write\//, () => undefined);
}

export async function failBackend(page: Page): Promise<void> {
  await page.route(DATA_REQUEST_PATTERN, (route) => route.abort());
}
