import type { CDPSession, Page } from 'playwright-core';
import type { Variant } from './variants';

const CLOCK_STEP_MS = 80;
const FRAME_WAIT_MS = 70;
const LAYOUT_ANIMATION_MS = 560;

/** Gives the browser real time to lay out and paint, and the app `durationMs` of its paused clock. */
async function advanceClock(page: Page, durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
    await page.waitForTimeout(FRAME_WAIT_MS);
    await page.clock.runFor(CLOCK_STEP_MS);
  }
}

/** Runs in the page. `dev/app/browserTextPrimitives.tsx` reads the variable. */
function setFontScale(fontScale: number): void {
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
}

/** Changes the device settings under the running app. The clock of `page` must be paused. */
export async function applyVariant(page: Page, session: CDPSession, variant: Variant): Promise<void> {
  // react-native-web misses a color scheme change that arrives in the same frame as a resize.
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await advanceClock(page, CLOCK_STEP_MS);
  const changesLayout = page.viewportSize()?.width !== variant.viewport.width || variant.fontScale !== 1;
  await page.setViewportSize(variant.viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
  await page.evaluate(setFontScale, variant.fontScale);
  await advanceClock(page, changesLayout ? LAYOUT_ANIMATION_MS : CLOCK_STEP_MS);
}
