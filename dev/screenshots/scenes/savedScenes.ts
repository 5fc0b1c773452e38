import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { pressControl, pressExactControl } from '@lichthof/dev/screenshots/steps/controls';
import { openMarket } from '@lichthof/dev/screenshots/steps/marketSteps';
import { goOffline } from '@lichthof/dev/screenshots/steps/networkSteps';

async function openSaved(context: SceneContext): Promise<void> {
  await openMarket(context);
  await pressControl(context.page, context.texts.saved.title);
}

function selectSearchesTab({ page, texts }: SceneContext): Promise<void> {
  return pressExactControl(page, texts.saved.searches.title, 'tab');
}

async function openSavedListings(context: SceneContext): Promise<void> {
  await openSaved(context);
  await context.page.getByText(context.texts.saved.listings.gone.title, { exact: true }).waitFor();
}

async function openSavedSearches(context: SceneContext): Promise<void> {
  await openSaved(context);
  await selectSearchesTab(context);
}

async function openSavedSearch(context: SceneContext): Promise<void> {
  await openSavedSearches(context);
  await pressControl(context.page, /^Analysis Forster/);
  await context.page.getByText(context.texts.saved.searches.saved).waitFor();
}

export const SAVED_SCENES: Scene[] = [
  { name: 'saved-listings', login: 'lena', open: openSavedListings },
  { name: 'saved-listings-empty', login: 'jonas', open: openSaved },
  {
    name: 'saved-listings-offline-cached',
    login: 'lena',
    async open(context) {
      await openSavedListings(context);
      await goOffline(context.page);
    },
  },
  ...createLoadStateScenes({
    name: 'saved-listings',
    login: 'lena',
    isLive: true,
    prepare: openMarket,
    open: ({ page, texts }) => pressControl(page, texts.saved.title),
  }),
  ...createLoadStateScenes({
    name: 'saved-searches',
    login: 'lena',
    isLive: true,
    prepare: openSaved,
    open: selectSearchesTab,
  }),
  { name: 'saved-searches-longest', login: 'longest', open: openSavedSearches },
  { name: 'saved-searches', login: 'lena', open: openSavedSearches },
  { name: 'saved-searches-empty', login: 'jonas', open: openSavedSearches },
  { name: 'saved-search-results', login: 'lena', open: openSavedSearch },
  {
    name: 'saved-search-new',
    login: 'lena',
    async open(context) {
      await openSavedSearch(context);
      await context.page.getByPlaceholder(context.texts.search.placeholders.listing).fill('Tipler Physik');
    },
  },
];
