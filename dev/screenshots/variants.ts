import type { CDPSession, Page } from 'playwright-core';
import type { Locale } from '@lichthof/domain/core/locale';
import { scaleText } from './scaleText';

interface Phone {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export interface Variant extends Phone {
  name: string;
  locale: Locale;
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

const CLOCK_STEP_MS = 80;
const FRAME_WAIT_MS = 70;
const LAYOUT_ANIMATION_MS = 560;

/** Every scene is opened on this phone, and then switched to its variants. */
export const PHONE: Phone = { viewport: { width: 390, height: 844 }, insets: { top: 54, bottom: 34 } };
const SMALL_PHONE: Phone = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

function createVariants(phone: Phone): Variant[] {
  return (['de', 'en'] as const).flatMap((locale) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      ...phone,
      name: `${locale}-${colorScheme}-${phone.viewport.width}`,
      locale,
      colorScheme,
      fontScale: 1,
    })),
  );
}

/** The large-text variant comes last, because `scaleText` cannot be undone. */
export const VARIANTS: Variant[] = [
  ...createVariants(PHONE),
  ...createVariants(SMALL_PHONE),
  { ...PHONE, name: 'large-text', locale: 'de', colorScheme: 'light', fontScale: 2 },
];

/** Gives the browser real time to lay out and paint, and the app `durationMs` of its paused clock. */
async function advanceClock(page: Page, durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
    await page.waitForTimeout(FRAME_WAIT_MS);
    await page.clock.runFor(CLOCK_STEP_MS);
  }
}

/** Changes the device settings under the running app. The clock of `page` must be paused. */
export async function applyVariant(page: Page, session: CDPSession, variant: Variant): Promise<void> {
  // react-native-web misses a color scheme change that arrives in the same frame as a resize.
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await advanceClock(page, CLOCK_STEP_MS);
  const changesLayout = page.viewportSize()?.width !== variant.viewport.width || variant.fontScale !== 1;
  await page.setViewportSize(variant.viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
  if (variant.fontScale !== 1) await page.evaluate(scaleText, variant.fontScale);
  await advanceClock(page, changesLayout ? LAYOUT_ANIMATION_MS : CLOCK_STEP_MS);
}
