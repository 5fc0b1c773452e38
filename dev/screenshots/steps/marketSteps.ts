import type { SceneContext } from '@lichthof/dev/screenshots/scene';
import { pressControl, waitUntilLoaded } from './controls';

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
