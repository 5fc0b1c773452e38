import { goOffline, pressControl, type Scene, type SceneContext } from '@lichthof/dev/screenshots/scene';

async function openSaved({ page, texts }: SceneContext): Promise<void> {
  await pressControl(page, texts.market.tab, 'tab');
  await pressControl(page, texts.saved.title);
}

async function openSavedListings(context: SceneContext): Promise<void> {
  await openSaved(context);
  await context.page.getByText(context.texts.saved.listings.gone.title, { exact: true }).waitFor();
}

async function openSavedSearches(context: SceneContext): Promise<void> {
  await openSaved(context);
  await pressControl(context.page, new RegExp(`^${context.texts.saved.searches.title}$`), 'tab');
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
    name: 'saved-listings-offline',
    login: 'lena',
    async open(context) {
      await openSavedListings(context);
      await goOffline(context.page);
    },
  },
  {
    name: 'saved-listing-detail',
    login: 'lena',
    async open(context) {
      await openSavedListings(context);
      await pressControl(context.page, /Cityrad/);
    },
  },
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
