import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import type { Locale } from '@lichthof/domain/core/locale';
import type { Ports } from '@lichthof/dev/backendSettings';
import { ROOT_DIRECTORY } from '@scripts/lib/paths';
import { applyVariant } from './applyVariant';
import { auditLayout } from './auditLayout';
import { openScene } from './openScene';
import type { Scene } from './scene';
import { PHONE, type Variant } from './variants';

const SETTLE_TIME_MS = 600;
const PAUSE_DELAY_MS = 600;
const SHEET_OPENING_TIME_MS = 300;

async function saveScreenshot(page: Page, directoryName: string, scene: Scene): Promise<void> {
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', directoryName, `${scene.name}.png`),
    style: '[data-testid="account-picker"], .__expo_fast_refresh { display: none }',
  });
}

/** Runs in the page. Playwright scrolls the clipped container of a sheet that is still opening, which no finger can. */
function resetClippedScrollOffsets(): void {
  for (const element of document.querySelectorAll('div')) {
    if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
  }
}

/** Writes one screenshot of `scene` per variant of `locale`. Returns its problems, each with the first variant that shows it. */
export async function captureScene(
  browser: Browser,
  ports: Ports,
  scene: Scene,
  locale: Locale,
  variants: Variant[],
): Promise<string[]> {
  const { viewport, insets } = PHONE;
  const context = await browser.newContext({ locale, viewport, deviceScaleFactor: 1.5, timezoneId: 'Europe/Berlin' });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  const variantNameByProblem = new Map<string, string>();
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));
  try {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.clock.install();
    await openScene(page, ports, scene, locale);
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.evaluate(resetClippedScrollOffsets);
    // A paused clock keeps a toast or a loading state on screen for all variants.
    await page.clock.pauseAt(Date.now() + PAUSE_DELAY_MS);
    await page.clock.runFor(SHEET_OPENING_TIME_MS);
    for (const variant of variants) {
      await applyVariant(page, session, variant);
      await saveScreenshot(page, variant.name, scene);
      for (const problem of await auditLayout(page, variant)) {
        if (!variantNameByProblem.has(problem)) variantNameByProblem.set(problem, variant.name);
      }
    }
    return [...variantNameByProblem].map(([problem, variantName]) => `${problem} in ${variantName}.`);
  } catch (error) {
    await saveScreenshot(page, 'failed', scene);
    return [`Stopped at screenshots/failed/${scene.name}.png: ${String(error)}`];
  } finally {
    await context.close();
  }
}
