import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { pressControl, pressExactControl } from '@lichthof/dev/screenshots/steps/controls';
import { openMarket, openOwnMarket } from '@lichthof/dev/screenshots/steps/marketSteps';
import { goOffline } from '@lichthof/dev/screenshots/steps/networkSteps';

async function openOwnBids(context: SceneContext): Promise<void> {
  await openOwnMarket(context);
  await pressControl(context.page, context.texts.market.own.bids, 'tab');
}

export const MARKET_SCENES: Scene[] = [
  { name: 'market', login: 'lena', open: openMarket },
  { name: 'market-empty', login: 'newcomer', open: openMarket },
  { name: 'market-longest', login: 'longestPartner', open: openMarket },
  ...createLoadStateScenes({
    name: 'market',
    login: 'lena',
    prepare: openMarket,
    open: ({ page, texts }) => pressControl(page, texts.market.filters.everywhere, 'tab'),
  }),
  {
    name: 'market-offline-cached',
    login: 'lena',
    async open(context) {
      await openMarket(context);
      await goOffline(context.page);
    },
  },
  {
    name: 'market-no-match',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await openMarket(context);
      await pressControl(page, texts.market.categories.books);
      await pressExactControl(page, texts.market.modes.swap);
    },
  },
  {
    name: 'market-location',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await openMarket(context);
      await pressExactControl(page, texts.market.filters.location);
      await pressControl(page, texts.market.filters.otherCity);
    },
  },
  { name: 'own-listings', login: 'lena', open: openOwnMarket },
  { name: 'own-listings-empty', login: 'newcomer', open: openOwnMarket },
  { name: 'own-listings-longest', login: 'longest', open: openOwnMarket },
  ...createLoadStateScenes({
    name: 'own-listings',
    login: 'lena',
    prepare: openMarket,
    open: ({ page, texts }) => pressControl(page, texts.market.own.title),
  }),
  { name: 'own-bids', login: 'lena', open: openOwnBids },
  { name: 'own-bids-empty', login: 'newcomer', open: openOwnBids },
  ...createLoadStateScenes({
    name: 'own-bids',
    login: 'lena',
    isLive: true,
    prepare: openOwnMarket,
    open: ({ page, texts }) => pressControl(page, texts.market.own.bids, 'tab'),
  }),
];
