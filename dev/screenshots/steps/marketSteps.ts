import type { Page } from 'playwright-core';
import { pressControl, type SceneContext } from '@lichthof/dev/screenshots/scene';

async function waitUntilLoaded(page: Page): Promise<void> {
  await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
}

export async function openMarket({ page, texts }: SceneContext): Promise<void> {
  await pressControl(page, texts.market.tab, 'tab');
  await page.getByRole('button', { name: texts.market.own.title }).waitFor();
  await waitUntilLoaded(page);
}

export async function openOwnMarket(context: SceneContext): Promise<void> {
  await openMarket(context);
  await pressControl(context.page, context.texts.market.own.title);
  await waitUntilLoaded(context.page);
}
