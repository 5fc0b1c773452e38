import { randomInt } from 'node:crypto';
import type { Page } from 'playwright-core';
import { getTranslations } from '@/i18n/translations';
import type { Locale } from '@lichthof/domain/core/locale';
import type { Ports } from '@lichthof/dev/backendSettings';
import type { TestLoginName } from '@lichthof/dev/testLogins';
import type { Scene } from './scene';
import { pickTestLogin } from './steps/accountSteps';
import { waitUntilLoaded } from './steps/controls';

// The first scene waits for Metro's bundle and for the triggers that the seed has queued.
const STARTUP_TIMEOUT_MS = 120_000;

async function signIn(page: Page, login: TestLoginName): Promise<void> {
  await pickTestLogin(page, login);
  // A suspended account has no tabs.
  await page
    .getByRole('tab', { name: 'Feed' })
    .or(page.getByRole('heading', { name: /gesperrt|suspended/ }))
    .waitFor({ timeout: STARTUP_TIMEOUT_MS });
  await waitUntilLoaded(page);
}

/** Loads the app and operates it until it shows `scene`. */
export async function openScene(page: Page, ports: Ports, scene: Scene, locale: Locale): Promise<void> {
  await page.goto(`http://localhost:${ports.metro}`, { timeout: STARTUP_TIMEOUT_MS });
  if (scene.login) await signIn(page, scene.login);
  await scene.open?.({
    page,
    texts: getTranslations(locale),
    uniqueId: String(randomInt(1e4)),
    mailInboxUrl: `http://127.0.0.1:${ports.mailWeb}`,
  });
}
