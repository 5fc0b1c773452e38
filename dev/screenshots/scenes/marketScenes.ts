import { stallBackend } from '@lichthof/dev/screenshots/loadStateScenes';
import {
  chooseFile,
  fillField,
  goOffline,
  pressControl,
  type Scene,
  type SceneContext,
} from '@lichthof/dev/screenshots/scene';
import { renderIllustration } from '@lichthof/dev/seed/sampleFiles';

const AUCTION_TITLE = /Architektenlampe/;

/** Returns a scene of the main login that starts on the Market tab. */
function createScene(name: string, open?: Scene['open']): Scene {
  return {
    name,
    login: 'lena',
    async open(context) {
      await pressControl(context.page, context.texts.market.tab, 'tab');
      await context.page.getByText(AUCTION_TITLE).filter({ visible: true }).waitFor();
      await open?.(context);
    },
  };
}

async function pressInOrder({ page }: SceneContext, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl(page, name);
}

async function fillListingForm({ page, texts }: SceneContext): Promise<void> {
  await pressControl(page, texts.market.create);
  await chooseFile(page, texts.market.form.library, {
    name: 'stuhl.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderIllustration('office-chair'),
  });
  await page.waitForResponse(/uploadMedia/);
  await fillField(page, texts.market.form.title, 'Bürostuhl, höhenverstellbar');
  await fillField(page, texts.market.form.description, 'Zwei Jahre alt, Polster ohne Flecken. Abholung in Moabit.');
}

export const MARKET_SCENES: Scene[] = [
  createScene('market'),
  createScene('market-loading', async ({ page, texts }) => {
    await stallBackend(page);
    await pressControl(page, texts.market.filters.everywhere, 'tab');
  }),
  createScene('market-no-match', (context) =>
    pressInOrder(context, context.texts.market.categories.books, new RegExp(`^${context.texts.market.modes.swap}$`)),
  ),
  createScene('market-own-listings', (context) => pressInOrder(context, context.texts.market.own.title)),
  createScene('market-own-bids', async ({ page, texts }) => {
    await pressControl(page, texts.market.own.title);
    await pressControl(page, texts.market.own.bids, 'tab');
  }),
  createScene('listing-auction', (context) => pressInOrder(context, AUCTION_TITLE)),
  createScene('listing-auction-offline', async ({ page }) => {
    await pressControl(page, AUCTION_TITLE);
    await goOffline(page);
  }),
  createScene('listing-bid-history', (context) => pressInOrder(context, AUCTION_TITLE, /(Alle|Show all) 4/)),
  createScene('listing-bid-too-low', async (context) => {
    const { page, texts } = context;
    await pressInOrder(context, AUCTION_TITLE, /bieten|Bid from/);
    await fillField(page, texts.market.bid.amount, '20,50');
    await pressControl(page, texts.market.bid.submit);
    await page.getByText(/Zu niedrig|Too low/).waitFor();
  }),
  createScene('listing-fixed', (context) => pressInOrder(context, /Cityrad/)),
  createScene('listing-swap', (context) => pressInOrder(context, /Kopfhörer/, context.texts.market.swap.propose)),
  createScene('listing-own', (context) => pressInOrder(context, context.texts.market.own.title, /Taschenrechner/)),
  createScene('listing-create', fillListingForm),
  createScene('listing-create-auction', async (context) => {
    const { page, texts } = context;
    await fillListingForm(context);
    await pressControl(page, texts.market.modes.auction, 'tab');
    await fillField(page, texts.market.form.startPrice, '1.234');
    await pressControl(page, texts.market.form.addAnother);
  }),
];
