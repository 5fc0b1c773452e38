import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene, SceneContext, Step } from '@lichthof/dev/screenshots/scene';
import { fillField, pressControl } from '@lichthof/dev/screenshots/steps/controls';
import { choosePhoto } from '@lichthof/dev/screenshots/steps/fileSteps';
import { openMarket, openOwnMarket } from '@lichthof/dev/screenshots/steps/marketSteps';
import { goOffline } from '@lichthof/dev/screenshots/steps/networkSteps';

const AUCTION_TITLE = /Architektenlampe/;
const LONGEST_AUCTION_TITLE = /Längste Auktion/;

function openListing(openList: Step, title: RegExp, nextStep?: Step): Step {
  return async (context) => {
    await openList(context);
    await pressControl(context.page, title);
    await nextStep?.(context);
  };
}

const openBidSheet: Step = ({ page }) => pressControl(page, /^Ab .* bieten|^Bid from/);
const openBidHistory: Step = ({ page }) => pressControl(page, /(Alle|Show all) 4/);

async function openSwapSheet({ page, texts }: SceneContext): Promise<void> {
  await pressControl(page, texts.listingDetail.swap.propose);
  await pressControl(page, /Taschenrechner/, 'radio');
}

async function submitBid(context: SceneContext, amountText: string, expectedText: RegExp): Promise<void> {
  const { page, texts } = context;
  await openBidSheet(context);
  await fillField(page, texts.auctions.bid.amount, amountText);
  await pressControl(page, texts.auctions.bid.submit);
  await page.getByText(expectedText).waitFor();
}

async function openForm(context: SceneContext): Promise<void> {
  await openMarket(context);
  await pressControl(context.page, context.texts.market.create);
}

async function fillForm(context: SceneContext): Promise<void> {
  const { page, texts } = context;
  await openForm(context);
  await Promise.all([
    page.waitForResponse(/uploadMedia/),
    choosePhoto(page, texts.listingForm.library, 'office-chair'),
  ]);
  await fillField(page, texts.listingForm.title, 'Bürostuhl, höhenverstellbar');
  await fillField(page, texts.listingForm.description, 'Zwei Jahre alt, Polster ohne Flecken. Abholung in Moabit.');
}

export const LISTING_SCENES: Scene[] = [
  { name: 'listing-fixed', login: 'lena', open: openListing(openMarket, /Cityrad/) },
  { name: 'listing-fixed-longest', login: 'longestPartner', open: openListing(openMarket, /Längster Preis/) },
  { name: 'listing-auction', login: 'lena', open: openListing(openMarket, AUCTION_TITLE) },
  { name: 'listing-auction-longest', login: 'longestPartner', open: openListing(openMarket, LONGEST_AUCTION_TITLE) },
  {
    name: 'listing-auction-offline',
    login: 'lena',
    open: openListing(openMarket, AUCTION_TITLE, ({ page }) => goOffline(page)),
  },
  {
    name: 'listing-scrolled',
    login: 'lena',
    open: openListing(openMarket, AUCTION_TITLE, ({ page }) =>
      page
        .getByRole('button', { name: /Zeichenset/ })
        .last()
        .scrollIntoViewIfNeeded(),
    ),
  },
  { name: 'listing-swap', login: 'lena', open: openListing(openMarket, /Kopfhörer/, openSwapSheet) },
  { name: 'listing-swap-longest', login: 'longestPartner', open: openListing(openMarket, /Längster Tausch/) },
  { name: 'listing-own', login: 'lena', open: openListing(openOwnMarket, /Taschenrechner/) },
  {
    name: 'listing-own-menu',
    login: 'lena',
    open: openListing(openOwnMarket, /Taschenrechner/, ({ page, texts }) => pressControl(page, texts.common.options)),
  },
  { name: 'listing-own-auction', login: 'mira', open: openListing(openOwnMarket, AUCTION_TITLE) },
  { name: 'listing-own-ended', login: 'jonas', open: openListing(openOwnMarket, /Bürostuhl/) },
  { name: 'listing-own-sold', login: 'lena', open: openListing(openOwnMarket, /Laborkittel/) },
  { name: 'bid-longest', login: 'longestPartner', open: openListing(openMarket, LONGEST_AUCTION_TITLE, openBidSheet) },
  {
    name: 'bid-too-low',
    login: 'lena',
    open: openListing(openMarket, AUCTION_TITLE, (context) => submitBid(context, '20,50', /Zu niedrig|Too low/)),
  },
  {
    name: 'bid-confirmation',
    login: 'lena',
    open: openListing(openMarket, AUCTION_TITLE, (context) => submitBid(context, '2100', /Wirklich|Really/)),
  },
  { name: 'bid-history', login: 'lena', open: openListing(openMarket, AUCTION_TITLE, openBidHistory) },
  ...createLoadStateScenes({
    name: 'bid-history',
    login: 'lena',
    isLive: true,
    prepare: openMarket,
    async open(context) {
      await pressControl(context.page, AUCTION_TITLE);
      await openBidHistory(context);
    },
  }),
  { name: 'listing-create', login: 'lena', open: fillForm },
  {
    name: 'listing-create-invalid',
    login: 'lena',
    async open(context) {
      await openForm(context);
      await pressControl(context.page, context.texts.listingForm.publish);
    },
  },
  {
    name: 'listing-create-auction',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await fillForm(context);
      await pressControl(page, texts.market.modes.auction, 'tab');
      await fillField(page, texts.listingForm.startPrice, '1.234');
      await pressControl(page, texts.listingForm.addAnother);
    },
  },
  {
    name: 'listing-create-offline',
    login: 'lena',
    async open(context) {
      await openForm(context);
      await goOffline(context.page);
    },
  },
  {
    name: 'listing-edit-longest',
    login: 'longest',
    open: openListing(openOwnMarket, /Längster Tausch/, ({ page, texts }) => pressControl(page, texts.common.edit)),
  },
];
