import { randomInt } from 'node:crypto';
import type { Browser, Page } from 'playwright-core';
import { getTranslations } from '@/i18n/translations';
import type { Locale } from '@lichthof/domain/core/locale';
import type { Ports } from '@lichthof/dev/backendSettings';
import { TEST_LOGINS, type TestLoginName } from '@lichthof/dev/testLogins';
import type { Scene } from './scene';

export interface Variant {
  locale: Locale;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

const BUNDLE_TIMEOUT_MS = 300_000;
const SETTLE_TIME_MS = 1200;

async function signIn(page: Page, login: TestLoginName): Promise<void> {
  const picker = page.getByTestId('account-picker');
  await picker.getByText('Dev').click();
  await picker.getByText(TEST_LOGINS[login].displayName).click();
  // A suspended account has no tabs.
  await page
    .getByRole('tab', { name: 'Feed' })
    .or(page.getByRole('heading', { name: /gesperrt|suspended/ }))
    .waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
}

export async function captureScene(
  browser: Browser,
  ports: Ports,
  scene: Scene,
  variant: Variant,
  outputPath: string,
): Promise<void> {
  const { locale, colorScheme, viewport, insets } = variant;
  const context = await browser.newContext({
    locale,
    colorScheme,
    viewport,
    deviceScaleFactor: 2,
    timezoneId: 'Europe/Berlin',
  });
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));
  try {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.goto(`http://localhost:${ports.metro}`, { timeout: BUNDLE_TIMEOUT_MS });
    if (scene.login) await signIn(page, scene.login);
    const mailInboxUrl = `http://127.0.0.1:${ports.mailWeb}`;
    await scene.open?.({ page, texts: getTranslations(locale), uniqueId: String(randomInt(1e4)), mailInboxUrl });
    await page.waitForTimeout(SETTLE_TIME_MS);
  } finally {
    // After a failure the picture shows where the scene stopped.
    await page.screenshot({ path: outputPath, style: '[data-testid="account-picker"] { display: none }' });
    await context.close();
  }
}
